// Keeps the members of a fixed pair together in a layout.
import type { FixedPair } from "../types";
import { findCourtSlotIndex, getAdjacentSlotIndex, swapSlots, type Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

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

/** Mutates `layout` so that no fixed pair is split. */
export function joinSplitPairs(space: SearchSpace, layout: Layout): void {
  for (const pair of space.fixedPairs) {
    if (isPairSplit(space, layout, pair)) {
      swapSlots(layout, getAdjacentSlotIndex(layout.indexOf(pair[0])), layout.indexOf(pair[1]));
    }
  }
}
