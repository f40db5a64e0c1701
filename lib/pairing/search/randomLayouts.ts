import { shuffleRange, type RandomSource } from "../random";
import { breakTiesInPairs, joinSplitPairs } from "./fixedPairs";
import type { Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

/** Returns each queue's players with the tied players in random order. The last of them rest. */
function breakTies(space: SearchSpace, random: RandomSource): number[][] {
  if (space.fixedPairs.length > 0) {
    return breakTiesInPairs(space, random);
  }
  return space.queues.map((queue) => {
    const playerIndexes = queue.playerIndexes.slice();
    shuffleRange(playerIndexes, queue.requiredIndexes.length, playerIndexes.length, random);
    return playerIndexes;
  });
}

/** The layout splits no fixed pair, but may be excluded. */
export function createRandomLayout(space: SearchSpace, random: RandomSource): Layout {
  const layout = new Array<number>(space.slotCount);
  breakTies(space, random).forEach((playerIndexes, queueIndex) => {
    const { courtSlotIndexes, slotIndexes } = space.queues[queueIndex];
    shuffleRange(playerIndexes, 0, courtSlotIndexes.length, random);
    for (let index = 0; index < slotIndexes.length; index++) {
      layout[slotIndexes[index]] = playerIndexes[index];
    }
  });
  joinSplitPairs(space, layout);
  return layout;
}
