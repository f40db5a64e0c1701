import { getMatchupStartIndex, type Layout } from "./layout";
import type { SearchContext } from "./searchContext";

/** A layout with cached scores, so that a swap scores only the matchups that it changes. */
export interface ScoredLayout {
  layout: Layout;
  slotScores: number[];
  /** Equal to `scoreLayout` of `layout`: half the sum of `slotScores`. */
  score: number;
}

/** Updates the cached scores of the matchup that holds `changedSlotIndex`, if there is one. */
export function rescoreMatchup(
  { space, scoreSlot }: SearchContext,
  scoredLayout: ScoredLayout,
  changedSlotIndex: number,
): void {
  if (changedSlotIndex >= space.courtSlotCount) {
    return;
  }
  const { layout, slotScores } = scoredLayout;
  const startIndex = getMatchupStartIndex(space, changedSlotIndex);
  let scoreChange = 0;
  for (let slotIndex = startIndex; slotIndex < startIndex + space.slotsPerMatchup; slotIndex++) {
    const slotScore = scoreSlot(layout, slotIndex, layout[slotIndex]);
    scoreChange += slotScore - slotScores[slotIndex];
    slotScores[slotIndex] = slotScore;
  }
  scoredLayout.score += scoreChange / 2;
}

export function createScoredLayout(context: SearchContext, layout: Layout): ScoredLayout {
  const { courtSlotCount, slotsPerMatchup } = context.space;
  const scoredLayout = { layout, slotScores: layout.map(() => 0), score: 0 };
  for (let slotIndex = 0; slotIndex < courtSlotCount; slotIndex += slotsPerMatchup) {
    rescoreMatchup(context, scoredLayout, slotIndex);
  }
  return scoredLayout;
}
