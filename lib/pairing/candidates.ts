import { createLayout, hasMatchups, type Layout } from "./layout";
import { shuffleItems, type RandomSource } from "./random";
import type { SearchSpace } from "./searchSpace";

/** The result of a search never scores worse than the best of this many random layouts. */
const CANDIDATE_COUNT = 200;

function createRandomSlots(space: SearchSpace, random: RandomSource): number[] {
  const slots = new Array<number>(space.courtSlotCount).fill(0);
  const queueCount = space.selections.length;
  space.selections.forEach(({ requiredIndexes, tiedIndexes, openSlotCount }, queueIndex) => {
    const tieBreakOrder = shuffleItems(tiedIndexes, random);
    const playingIndexes = requiredIndexes.concat(tieBreakOrder.slice(0, openSlotCount));
    // Interleaving the two queues of Mixed Doubles gives each team one man and one woman.
    shuffleItems(playingIndexes, random).forEach((playerIndex, position) => {
      slots[position * queueCount + queueIndex] = playerIndex;
    });
    slots.push(...tieBreakOrder.slice(openSlotCount));
  });
  return slots;
}

export function createRandomLayout(space: SearchSpace, random: RandomSource): Layout {
  let slots = createRandomSlots(space, random);
  // Terminates because a search space excludes a layout only when another one is valid.
  while (hasMatchups(space, slots, space.excludedMatchups)) {
    slots = createRandomSlots(space, random);
  }
  return createLayout(space, slots);
}

/** Returns the random candidates, lowest score first. */
export function createCandidates(space: SearchSpace, random: RandomSource): Layout[] {
  return Array.from({ length: CANDIDATE_COUNT }, () => createRandomLayout(space, random)).sort(
    (first, second) => first.score - second.score,
  );
}
