import type { Matchup } from "../types";
import type { SearchSpace } from "./searchSpace";

/**
 * The player index in each slot: a flat array, in which the search swaps without allocating. The
 * court slots come first, matchup by matchup, side A before side B. The rest slots follow, and
 * hold the tied players who rest.
 */
export type Layout = number[];

/** The other slot of 0 and 1, of 2 and 3, and so on: the partner, or in Singles the opponent. */
export function getAdjacentSlotIndex(slotIndex: number): number {
  return slotIndex ^ 1;
}

/** The first slot of the matchup that holds court slot `slotIndex`. */
export function getMatchupStartIndex(space: SearchSpace, slotIndex: number): number {
  return slotIndex - (slotIndex % space.slotsPerMatchup);
}

/** Returns -1 for a player who rests. */
export function findCourtSlotIndex(
  space: SearchSpace,
  layout: Layout,
  playerIndex: number,
): number {
  const slotIndex = layout.indexOf(playerIndex);
  return slotIndex < space.courtSlotCount ? slotIndex : -1;
}

export function getMatchups(space: SearchSpace, layout: Layout): Matchup[] {
  const { teamSize, slotsPerMatchup, courtSlotCount } = space;
  const matchups: Matchup[] = [];
  for (let slotIndex = 0; slotIndex < courtSlotCount; slotIndex += slotsPerMatchup) {
    matchups.push({
      sideA: layout.slice(slotIndex, slotIndex + teamSize),
      sideB: layout.slice(slotIndex + teamSize, slotIndex + slotsPerMatchup),
    });
  }
  return matchups;
}

export function swapSlots(layout: Layout, firstSlotIndex: number, secondSlotIndex: number): void {
  const playerIndex = layout[firstSlotIndex];
  layout[firstSlotIndex] = layout[secondSlotIndex];
  layout[secondSlotIndex] = playerIndex;
}

/** Ignores the order of courts, sides and teammates, and reads only the court slots. */
export function hasSameMatchups(space: SearchSpace, layout: Layout, otherLayout: Layout): boolean {
  // Each two adjacent players must be adjacent in `otherLayout`, and in the same matchup there as
  // the first player of their own matchup.
  for (let slotIndex = 0; slotIndex < space.courtSlotCount; slotIndex += 2) {
    const otherSlotIndex = findCourtSlotIndex(space, otherLayout, layout[slotIndex]);
    const firstPlayerIndex = layout[getMatchupStartIndex(space, slotIndex)];
    if (
      otherSlotIndex === -1 ||
      otherLayout[getAdjacentSlotIndex(otherSlotIndex)] !== layout[slotIndex + 1] ||
      getMatchupStartIndex(space, otherSlotIndex) !==
        getMatchupStartIndex(space, otherLayout.indexOf(firstPlayerIndex))
    ) {
      return false;
    }
  }
  return true;
}
