// The moves of the tabu search. Each exchanges a source slot with the best target slot.
import minBy from "lodash/minBy";
import range from "lodash/range";

import { getRandomIndex, shuffleItems } from "../random";
import { isFixedTeam } from "./fixedPairs";
import { getAdjacentSlotIndex, getMatchupStartIndex, swapSlots, type Layout } from "./layout";
import type { ScoredLayout } from "./scoredLayout";
import type { SearchContext } from "./searchContext";
import { listAllowedSlots } from "./searchSpace";

/** The innermost loop of the engine. Returns `sourceSlotIndex` if there is no target. */
function findPlayerTarget(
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

/** Exchanges the teams that hold the two slots. Returns the indexes of their four slots. */
function swapTeams(layout: Layout, firstSlotIndex: number, secondSlotIndex: number): number[] {
  const firstPartnerSlotIndex = getAdjacentSlotIndex(firstSlotIndex);
  const secondPartnerSlotIndex = getAdjacentSlotIndex(secondSlotIndex);
  swapSlots(layout, firstSlotIndex, secondSlotIndex);
  swapSlots(layout, firstPartnerSlotIndex, secondPartnerSlotIndex);
  return [firstSlotIndex, secondSlotIndex, firstPartnerSlotIndex, secondPartnerSlotIndex];
}

/** Returns a slot of the best team in another matchup, or `sourceSlotIndex` if there is none. */
function findTeamTarget(
  { space, scoreSlot, random }: SearchContext,
  { layout, slotScores }: ScoredLayout,
  sourceSlotIndex: number,
): number {
  const { teamSize, courtSlotCount } = space;
  const slotIndexes = range(sourceSlotIndex % teamSize, courtSlotCount, teamSize).filter(
    (slotIndex) =>
      getMatchupStartIndex(space, slotIndex) !== getMatchupStartIndex(space, sourceSlotIndex),
  );
  const targetSlotIndex = minBy(shuffleItems(slotIndexes, random), (slotIndex) => {
    const newLayout = layout.slice();
    return swapTeams(newLayout, sourceSlotIndex, slotIndex).reduce(
      (change, index) => change + scoreSlot(newLayout, index, newLayout[index]) - slotScores[index],
      0,
    );
  });
  return targetSlotIndex ?? sourceSlotIndex;
}

/**
 * Applies the lowest-scoring swap of the player in court slot `sourceSlotIndex`. A fixed pair moves
 * as a team. Returns the indexes of the changed slots, which the caller must rescore.
 */
export function applyBestSwap(
  context: SearchContext,
  scoredLayout: ScoredLayout,
  sourceSlotIndex: number,
): number[] {
  const { layout } = scoredLayout;
  if (isFixedTeam(context.space, layout, sourceSlotIndex)) {
    return swapTeams(
      layout,
      sourceSlotIndex,
      findTeamTarget(context, scoredLayout, sourceSlotIndex),
    );
  }
  const targetSlotIndex = findPlayerTarget(context, scoredLayout, sourceSlotIndex);
  swapSlots(layout, sourceSlotIndex, targetSlotIndex);
  return [sourceSlotIndex, targetSlotIndex];
}
