import { orderMatchupsByCourt } from "./courtAssignment";
import { createLineup } from "./lineup";
import { preferCycleCompletion } from "./lookAhead/cycleCompletion";
import { selectLowestTotal } from "./lookAhead/futureRounds";
import type { RandomSource } from "./random";
import { enumerateLayouts } from "./search/enumeration";
import { findInitialLayout } from "./search/initialLayout";
import type { Layout } from "./search/layout";
import { POINT } from "./search/score";
import { createSearchContext, type SearchContext } from "./search/searchContext";
import { createSearchSpace } from "./search/searchSpace";
import { refineLayout } from "./search/tabuSearch";
import type { Candidate, Lineup, PairingRequest } from "./types";

/** A session of this many players includes most pairs, so each round constrains the next. */
const SMALL_GROUP_MAX_PLAYER_COUNT = 16;
/** Many short runs give the look-ahead dissimilar candidates to compare. */
const SMALL_GROUP_RUN_COUNT = 24;
const SMALL_GROUP_CANDIDATE_COUNT = 32;
/** The most that completing the partner cycle may add to the score of a round. */
const CYCLE_COMPLETION_TOLERANCE = 19 * POINT;
/** The most that a lower estimate for future rounds may add: three repeated opponents. */
const FUTURE_ROUNDS_TOLERANCE = 9.5 * POINT;
/** Each of these candidates costs one search for each future round. */
const LOOK_AHEAD_CANDIDATE_COUNT = 8;

const LARGE_GROUP_RUN_COUNT = 2;
/** Added when the first runs leave a repeated partner or opponent. */
const LARGE_GROUP_RETRY_RUN_COUNT = 4;
/** The number of swaps that one run scores, which bounds its duration at any group size. */
const LARGE_GROUP_SWAPS_PER_RUN = 4000;
/** With few slots, the fixed cost of a step dominates the cost of its swaps. */
const LARGE_GROUP_MAX_STEPS_PER_RUN = 500;

function refineLargeGroup(
  context: SearchContext,
  initialLayout: Layout,
  runCount: number,
): Candidate {
  const swapsPerStep = context.space.slotCount / context.space.queues.length;
  const stepsPerRun = Math.min(
    LARGE_GROUP_MAX_STEPS_PER_RUN,
    Math.floor(LARGE_GROUP_SWAPS_PER_RUN / swapsPerStep),
  );
  return refineLayout(context, initialLayout, { runCount, stepsPerRun, candidateCount: 1 })[0];
}

function searchLargeGroup(context: SearchContext, initialLayout: Layout): Candidate {
  const candidate = refineLargeGroup(context, initialLayout, LARGE_GROUP_RUN_COUNT);
  // A score below one point consists only of tie-breaks.
  if (candidate.score < POINT) {
    return candidate;
  }
  const retryCandidate = refineLargeGroup(context, initialLayout, LARGE_GROUP_RETRY_RUN_COUNT);
  return retryCandidate.score < candidate.score ? retryCandidate : candidate;
}

/** `candidates` are in ascending order of score. */
function filterWithinTolerance(candidates: Candidate[], tolerance: number): Candidate[] {
  return candidates.filter((candidate) => candidate.score <= candidates[0].score + tolerance);
}

function searchSmallGroup(
  request: PairingRequest,
  context: SearchContext,
  initialLayout: Layout,
): Candidate {
  const candidates = refineLayout(context, initialLayout, {
    runCount: SMALL_GROUP_RUN_COUNT,
    stepsPerRun: context.space.courtSlotCount,
    candidateCount: SMALL_GROUP_CANDIDATE_COUNT,
  });
  const preferredCandidates = preferCycleCompletion(
    request,
    filterWithinTolerance(candidates, CYCLE_COMPLETION_TOLERANCE),
    LOOK_AHEAD_CANDIDATE_COUNT,
  );
  return selectLowestTotal(
    request,
    filterWithinTolerance(preferredCandidates, FUTURE_ROUNDS_TOLERANCE),
    context.random,
  );
}

/**
 * Returns the lineup of the next round. Iteration counts bound the work, so the result depends
 * only on `request` and `random`. docs/pairing.md describes the method.
 *
 * @returns `null` when `request.excludedMatchups` holds every valid set of matchups.
 * @throws RangeError if the players without a forced rest cannot fill one court.
 */
export function generateRound(request: PairingRequest, random: RandomSource): Lineup | null {
  const context = createSearchContext(request, random);
  const initialLayout = findInitialLayout(context);
  if (initialLayout === null) {
    return null;
  }
  const { matchups } =
    request.players.length <= SMALL_GROUP_MAX_PLAYER_COUNT
      ? searchSmallGroup(request, context, initialLayout)
      : searchLargeGroup(context, initialLayout);
  return createLineup(request, orderMatchupsByCourt(request, matchups));
}

/**
 * Whether at least two valid sets of matchups exist, ignoring `request.excludedMatchups`.
 *
 * @throws RangeError if the players without a forced rest cannot fill one court.
 */
export function hasAlternativeLineup(request: PairingRequest): boolean {
  const [, secondLayout] = enumerateLayouts(createSearchSpace(request));
  return secondLayout !== undefined;
}
