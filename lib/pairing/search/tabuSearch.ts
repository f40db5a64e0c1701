// Each step moves the player with the highest cost by their best swap, even if the score rises.
// The changed slots are then tabu: for a few steps, the search moves other players.
import { getRandomIndex } from "../random";
import type { Candidate } from "../types";
import { findBestSwapTarget } from "./bestSwap";
import { getMatchups, swapSlots, type Layout } from "./layout";
import { addLayout, createLayoutPool, type LayoutPool } from "./layoutPool";
import { createRandomLayout } from "./randomLayouts";
import { scoreLayout } from "./score";
import { createScoredLayout, rescoreMatchup } from "./scoredLayout";
import type { SearchContext } from "./searchContext";

export interface SearchLimits {
  /** The first run starts from the initial layout, and each other from a random layout. */
  runCount: number;
  stepsPerRun: number;
  candidateCount: number;
}

/** Returns the court slot with the highest score that is not tabu. Ties are broken at random. */
function findWorstSlotIndex(
  { space, random }: SearchContext,
  slotScores: number[],
  lastTabuSteps: number[],
  step: number,
): number {
  const { courtSlotCount } = space;
  let slotIndex = getRandomIndex(courtSlotCount, random);
  let worstSlotIndex = slotIndex;
  let worstScore = -1;
  for (let count = 0; count < courtSlotCount; count++) {
    slotIndex = slotIndex + 1 < courtSlotCount ? slotIndex + 1 : 0;
    if (slotScores[slotIndex] > worstScore && lastTabuSteps[slotIndex] < step) {
      worstSlotIndex = slotIndex;
      worstScore = slotScores[slotIndex];
    }
  }
  return worstSlotIndex;
}

/** Mutates `layout`, and offers each layout that it visits to `pool`. */
function runTabuSearch(
  context: SearchContext,
  layout: Layout,
  stepCount: number,
  pool: LayoutPool,
): void {
  const scoredLayout = createScoredLayout(context, layout);
  const lastTabuSteps = layout.map(() => -1);
  // A step changes two slots, so this keeps about one slot tabu for each matchup.
  const tabuStepCount = Math.floor(
    context.space.courtSlotCount / context.space.slotsPerMatchup / 2,
  );
  addLayout(pool, layout, scoredLayout.score);
  for (let step = 0; step < stepCount && pool.maxScore >= 0; step++) {
    const sourceSlotIndex = findWorstSlotIndex(
      context,
      scoredLayout.slotScores,
      lastTabuSteps,
      step,
    );
    const targetSlotIndex = findBestSwapTarget(context, scoredLayout, sourceSlotIndex);
    swapSlots(layout, sourceSlotIndex, targetSlotIndex);
    for (const slotIndex of [sourceSlotIndex, targetSlotIndex]) {
      lastTabuSteps[slotIndex] = step + tabuStepCount;
      rescoreMatchup(context, scoredLayout, slotIndex);
    }
    addLayout(pool, layout, scoredLayout.score);
  }
}

/**
 * Returns the best distinct candidates that the search visits, lowest score first. `initialLayout`
 * must be allowed. There is then at least one candidate, and none scores worse than it.
 */
export function refineLayout(
  context: SearchContext,
  initialLayout: Layout,
  limits: SearchLimits,
): Candidate[] {
  const { space, scoreSlot, random } = context;
  const initialScore = scoreLayout(scoreSlot, initialLayout);
  const pool = createLayoutPool(space, limits.candidateCount, initialLayout, initialScore);
  for (let runIndex = 0; runIndex < limits.runCount && pool.maxScore >= 0; runIndex++) {
    const layout = runIndex === 0 ? initialLayout.slice() : createRandomLayout(space, random);
    runTabuSearch(context, layout, limits.stepsPerRun, pool);
  }
  return pool.entries.map(({ layout, score }) => ({ matchups: getMatchups(space, layout), score }));
}
