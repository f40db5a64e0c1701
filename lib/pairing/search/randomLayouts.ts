import { shuffleRange, type RandomSource } from "../random";
import { joinSplitPairs } from "./fixedPairs";
import type { Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

/** The layout splits no fixed pair, but may be excluded. */
export function createRandomLayout(space: SearchSpace, random: RandomSource): Layout {
  const layout = new Array<number>(space.slotCount);
  for (const queue of space.queues) {
    const { requiredIndexes, courtSlotIndexes, slotIndexes } = queue;
    const playerIndexes = queue.playerIndexes.slice();
    // The first shuffle decides which tied players rest, and the second arranges those who play.
    shuffleRange(playerIndexes, requiredIndexes.length, playerIndexes.length, random);
    shuffleRange(playerIndexes, 0, courtSlotIndexes.length, random);
    for (let index = 0; index < slotIndexes.length; index++) {
      layout[slotIndexes[index]] = playerIndexes[index];
    }
  }
  joinSplitPairs(space, layout);
  return layout;
}
