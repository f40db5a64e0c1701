import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Returns a number in the range [0, 1). */
export type RandomSource = () => number;

/** The first 8 hexadecimal digits of a version 4 UUID are 32 random bits. */
export function getUuidSeed(uuid: string): number {
  return Number.parseInt(uuid.slice(0, 8), 16);
}

export function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  return () => uniformFloat32(generator);
}

/** Returns a shuffled copy. lodash's `shuffle` reads `Math.random` and cannot be seeded. */
export function shuffleItems<Item>(items: Item[], random: RandomSource): Item[] {
  const shuffled = items.slice();
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1));
    const item = shuffled[index];
    shuffled[index] = shuffled[otherIndex];
    shuffled[otherIndex] = item;
  }
  return shuffled;
}
