import { enumerateSlots } from "./enumeration";
import { createLayout, isAllowedLayout, type Layout } from "./layout";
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

/** Mutates `slots` so that each fixed pair whose members both play is a team. */
function joinFixedPairs({ fixedPairs, courtSlotCount }: SearchSpace, slots: number[]): void {
  for (const pair of fixedPairs) {
    const [first, second] = pair.map((playerIndex) =>
      slots.lastIndexOf(playerIndex, courtSlotCount - 1),
    );
    if (first >= 0 && second >= 0) {
      const partnerSlotIndex = first % 2 === 0 ? first + 1 : first - 1;
      slots[second] = slots[partnerSlotIndex];
      slots[partnerSlotIndex] = pair[1];
    }
  }
}

export function createRandomLayout(space: SearchSpace, random: RandomSource): Layout {
  const slots = createRandomSlots(space, random);
  joinFixedPairs(space, slots);
  return createLayout(space, slots);
}

/** Returns the allowed candidates, lowest score first. Empty only when no layout is allowed. */
export function createCandidates(space: SearchSpace, random: RandomSource): Layout[] {
  const candidates = Array.from({ length: CANDIDATE_COUNT }, () =>
    createRandomLayout(space, random),
  ).filter((layout) => isAllowedLayout(space, layout.slots));
  if (candidates.length > 0) {
    return candidates.sort((first, second) => first.score - second.score);
  }
  for (const slots of enumerateSlots(space)) {
    if (isAllowedLayout(space, slots)) {
      return [createLayout(space, slots)];
    }
  }
  return [];
}
