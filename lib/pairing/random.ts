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
  // Without a jump, the first outputs are nearly the same for every seed.
  generator.jump();
  return () => uniformFloat32(generator);
}

/** Returns an integer in the range [0, `length`). */
export function getRandomIndex(length: number, random: RandomSource): number {
  // `| 0` truncates without the call to `Math.floor`, which an interpreter cannot inline.
  return (random() * length) | 0;
}

/**
 * Shuffles the items in the range [`startIndex`, `endIndex`) in place. lodash's `shuffle` reads
 * `Math.random` and cannot be seeded.
 */
export function shuffleRange<Item>(
  items: Item[],
  startIndex: number,
  endIndex: number,
  random: RandomSource,
): void {
  for (let index = endIndex - 1; index > startIndex; index--) {
    const otherIndex = startIndex + getRandomIndex(index - startIndex + 1, random);
    const item = items[index];
    items[index] = items[otherIndex];
    items[otherIndex] = item;
  }
}
