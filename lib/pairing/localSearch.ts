import { createLayout, isAllowedLayout, type Layout } from "./layout";
import { scoreCourt } from "./score";
import type { SearchSpace } from "./searchSpace";
import type { Swap } from "./swaps";

/** Applying the same swap again reverts it. */
function applySwap(slots: number[], { firstSlot, secondSlot, slotCount }: Swap): void {
  for (let offset = 0; offset < slotCount; offset++) {
    const playerIndex = slots[firstSlot + offset];
    slots[firstSlot + offset] = slots[secondSlot + offset];
    slots[secondSlot + offset] = playerIndex;
  }
}

/**
 * Mutates `layout` if the swap is valid and does not raise the score. Equal scores are accepted
 * because some improvements are reachable only through layouts of the same score.
 */
function trySwap(space: SearchSpace, layout: Layout, swap: Swap): void {
  const { slots, courtScores } = layout;
  const { firstCourt, secondCourt, tiedIndexes } = swap;
  const oldScore = courtScores[firstCourt] + (secondCourt === null ? 0 : courtScores[secondCourt]);
  if (oldScore === 0 || (tiedIndexes !== null && !tiedIndexes.includes(slots[swap.firstSlot]))) {
    return;
  }

  applySwap(slots, swap);
  const firstCourtScore = scoreCourt(space.costs, slots, firstCourt);
  let newScore = firstCourtScore;
  // The first court alone often exceeds `oldScore`, and then the second needs no scoring.
  if (secondCourt !== null && newScore <= oldScore) {
    newScore += scoreCourt(space.costs, slots, secondCourt);
  }
  if (newScore > oldScore || !isAllowedLayout(space, slots)) {
    applySwap(slots, swap);
    return;
  }

  layout.score += newScore - oldScore;
  courtScores[firstCourt] = firstCourtScore;
  if (secondCourt !== null) {
    courtScores[secondCourt] = newScore - firstCourtScore;
  }
}

/** Tries every swap `passCount` times. The result never scores worse than `initialLayout`. */
export function refineLayout(
  space: SearchSpace,
  swaps: Swap[],
  initialLayout: Layout,
  passCount: number,
): Layout {
  const layout = createLayout(space, initialLayout.slots.slice());
  for (let pass = 0; pass < passCount && layout.score > 0; pass++) {
    for (let swapIndex = 0; swapIndex < swaps.length; swapIndex++) {
      trySwap(space, layout, swaps[swapIndex]);
    }
  }
  return layout;
}

/** Refines each initial layout in turn and returns the best result. Stops at score 0. */
export function findBestRefinement(
  space: SearchSpace,
  swaps: Swap[],
  initialLayouts: Layout[],
  passCount: number,
): Layout {
  let bestLayout = initialLayouts[0];
  for (const initialLayout of initialLayouts) {
    if (bestLayout.score === 0) {
      break;
    }
    const layout = refineLayout(space, swaps, initialLayout, passCount);
    if (layout.score < bestLayout.score) {
      bestLayout = layout;
    }
  }
  return bestLayout;
}
