import type { SearchSpace } from "./searchSpace";

/** An exchange of two equal ranges of layout slots: two players, or two teams. */
export interface Swap {
  firstSlot: number;
  secondSlot: number;
  slotCount: number;
  firstCourt: number;
  /** `null` when only `firstCourt` changes: `secondSlot` is on that court, or is a rest slot. */
  secondCourt: number | null;
  /** Set when `secondSlot` is a rest slot: the only players who may move into it. */
  tiedIndexes: number[] | null;
}

function getCourtIndex(space: SearchSpace, slot: number): number {
  return Math.floor(slot / (2 * space.teamSize));
}

/** Swaps between courts, of single players (`slotCount` 1) or of teams (`slotCount` 2). */
function listCrossCourtSwaps(space: SearchSpace, slotCount: number): Swap[] {
  // Slots of the same rest queue are `selections.length` apart, so genders never change slots.
  const stride = Math.max(slotCount, space.selections.length);
  const swaps: Swap[] = [];
  for (let firstSlot = 0; firstSlot < space.courtSlotCount; firstSlot += slotCount) {
    const firstCourt = getCourtIndex(space, firstSlot);
    for (let secondSlot = firstSlot; secondSlot < space.courtSlotCount; secondSlot += stride) {
      const secondCourt = getCourtIndex(space, secondSlot);
      if (secondCourt !== firstCourt) {
        swaps.push({
          firstSlot,
          secondSlot,
          slotCount,
          firstCourt,
          secondCourt,
          tiedIndexes: null,
        });
      }
    }
  }
  return swaps;
}

function createSingleCourtSwap(
  space: SearchSpace,
  firstSlot: number,
  secondSlot: number,
  tiedIndexes: number[] | null,
): Swap {
  const firstCourt = getCourtIndex(space, firstSlot);
  return { firstSlot, secondSlot, slotCount: 1, firstCourt, secondCourt: null, tiedIndexes };
}

/** Swaps a doubles court's first player with an opponent, which gives each other team split. */
function listPartnerSwaps(space: SearchSpace): Swap[] {
  const swaps: Swap[] = [];
  const slotsPerCourt = 2 * space.teamSize;
  for (let firstSlot = 0; firstSlot < space.courtSlotCount; firstSlot += slotsPerCourt) {
    for (let offset = space.teamSize; offset < slotsPerCourt; offset += space.selections.length) {
      swaps.push(createSingleCourtSwap(space, firstSlot, firstSlot + offset, null));
    }
  }
  return swaps;
}

/** Swaps between a court slot and a rest slot of the same rest queue. */
function listRestSwaps(space: SearchSpace): Swap[] {
  const swaps: Swap[] = [];
  let restSlot = space.courtSlotCount;
  space.selections.forEach(({ tiedIndexes, openSlotCount }, queueIndex) => {
    const endSlot = restSlot + tiedIndexes.length - openSlotCount;
    for (; restSlot < endSlot; restSlot++) {
      for (let slot = queueIndex; slot < space.courtSlotCount; slot += space.selections.length) {
        swaps.push(createSingleCourtSwap(space, slot, restSlot, tiedIndexes));
      }
    }
  });
  return swaps;
}

export function listSwaps(space: SearchSpace): Swap[] {
  const playerSwaps = [...listCrossCourtSwaps(space, 1), ...listRestSwaps(space)];
  if (space.teamSize === 1) {
    return playerSwaps;
  }
  return [...playerSwaps, ...listPartnerSwaps(space), ...listCrossCourtSwaps(space, 2)];
}
