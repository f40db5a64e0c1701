import { getRandomIndex } from "../random";
import { getAdjacentSlotIndex, getMatchupStartIndex } from "./layout";
import type { ScoredLayout } from "./scoredLayout";
import type { SearchContext } from "./searchContext";
import { listAllowedSlots } from "./searchSpace";

/**
 * Returns the slot whose swap with court slot `sourceSlotIndex` gives the lowest score, or
 * `sourceSlotIndex` if it has no swap. This is the innermost loop of the engine.
 */
export function findBestSwapTarget(
  { space, scoreSlot, random }: SearchContext,
  { layout, slotScores }: ScoredLayout,
  sourceSlotIndex: number,
): number {
  const playerIndex = layout[sourceSlotIndex];
  const sourceScore = slotScores[sourceSlotIndex];
  const adjacentSlotIndex = getAdjacentSlotIndex(sourceSlotIndex);
  const matchupStartIndex = getMatchupStartIndex(space, sourceSlotIndex);
  const matchupEndIndex = matchupStartIndex + space.slotsPerMatchup;
  const slotIndexes = listAllowedSlots(space, sourceSlotIndex, playerIndex);

  let targetSlotIndex = sourceSlotIndex;
  let lowestChange = Infinity;
  // The random start breaks ties between targets.
  let index = getRandomIndex(slotIndexes.length, random);
  for (let count = 0; count < slotIndexes.length; count++) {
    index = index + 1 < slotIndexes.length ? index + 1 : 0;
    const slotIndex = slotIndexes[index];
    // No slot score is negative, so scoring one of the two players eliminates most targets.
    let change = scoreSlot(layout, slotIndex, playerIndex) - slotScores[slotIndex] - sourceScore;
    if (change >= lowestChange || slotIndex === adjacentSlotIndex) {
      continue;
    }
    change += scoreSlot(layout, sourceSlotIndex, layout[slotIndex]);
    // A swap within a matchup must lower the score, or the search cycles through its team splits.
    const isSameMatchup = slotIndex >= matchupStartIndex && slotIndex < matchupEndIndex;
    if (change < lowestChange && (change < 0 || !isSameMatchup)) {
      targetSlotIndex = slotIndex;
      lowestChange = change;
    }
  }
  return targetSlotIndex;
}
