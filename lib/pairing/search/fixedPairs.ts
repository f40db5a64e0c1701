// Keeps the members of a fixed pair together in a layout.
import { findCourtSlotIndex, getAdjacentSlotIndex, swapSlots, type Layout } from "./layout";
import type { RandomSource } from "../random";
import type { SearchSpace } from "./searchSpace";
import type { FixedPair } from "../types";

/** Whether both members of `pair` play, in different teams. */
function isPairSplit(space: SearchSpace, layout: Layout, pair: FixedPair): boolean {
  const firstSlotIndex = findCourtSlotIndex(space, layout, pair[0]);
  const secondSlotIndex = findCourtSlotIndex(space, layout, pair[1]);
  return (
    firstSlotIndex !== -1 &&
    secondSlotIndex !== -1 &&
    secondSlotIndex !== getAdjacentSlotIndex(firstSlotIndex)
  );
}

export function hasSplitPair(space: SearchSpace, layout: Layout): boolean {
  return space.fixedPairs.some((pair) => isPairSplit(space, layout, pair));
}

/** Whether the team that holds court slot `slotIndex` is a fixed pair. */
export function isFixedTeam(space: SearchSpace, layout: Layout, slotIndex: number): boolean {
  return space.fixedPairs.some(
    (pair) =>
      pair.includes(layout[slotIndex]) && pair.includes(layout[getAdjacentSlotIndex(slotIndex)]),
  );
}

/** Mutates `layout` so that no fixed pair is split. */
export function joinSplitPairs(space: SearchSpace, layout: Layout): void {
  for (const pair of space.fixedPairs) {
    if (isPairSplit(space, layout, pair)) {
      swapSlots(layout, getAdjacentSlotIndex(layout.indexOf(pair[0])), layout.indexOf(pair[1]));
    }
  }
}

/** A tied member sorts first if the other member must play, and last if the other must rest. */
function createPairSortKey({ queues }: SearchSpace, pair: FixedPair, random: RandomSource): number {
  if (pair.some((index) => queues.some((queue) => queue.requiredIndexes.includes(index)))) {
    return random() - 1;
  }
  const areBothTied = pair.every((index) =>
    queues.some((queue) => queue.tiedIndexes.includes(index)),
  );
  return areBothTied ? random() : random() + 1;
}

/**
 * Returns each queue's players with the tied players in random order. The members of a fixed pair
 * share a sort key, so they play together or rest together.
 */
export function breakTiesInPairs(space: SearchSpace, random: RandomSource): number[][] {
  const sortKeys: number[] = [];
  for (const pair of space.fixedPairs) {
    sortKeys[pair[0]] = sortKeys[pair[1]] = createPairSortKey(space, pair, random);
  }
  return space.queues.map(({ requiredIndexes, tiedIndexes }) => {
    for (const playerIndex of tiedIndexes) {
      sortKeys[playerIndex] ??= random();
    }
    return requiredIndexes.concat(
      [...tiedIndexes].sort(
        (firstIndex, secondIndex) => sortKeys[firstIndex] - sortKeys[secondIndex],
      ),
    );
  });
}
