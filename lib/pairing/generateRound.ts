import { createCandidates } from "./candidates";
import { enumerateSlots } from "./enumeration";
import { getLineup, type Layout } from "./layout";
import { findBestRefinement, refineLayout } from "./localSearch";
import { selectLowestTotal, selectLookAheadCandidates } from "./lookAhead";
import type { RandomSource } from "./random";
import { createSearchSpace, type SearchSpace } from "./searchSpace";
import { listSwaps } from "./swaps";
import type { Lineup, PairingRequest } from "./types";

/** A small group uses up its pairs within a session, so one round constrains the next ones. */
const SMALL_GROUP_MAX_PLAYER_COUNT = 16;
/** Many short searches give the look-ahead distinct layouts to compare. */
const SMALL_GROUP_CANDIDATE_COUNT = 50;
const SMALL_GROUP_PASS_COUNT = 3;

/** More courts take more passes to converge. Beyond this, a new candidate gains more. */
const LARGE_GROUP_PASS_COUNT = 6;
/** Bounds the work for a round, at any group size, to what a phone's interpreter does in time. */
const LARGE_GROUP_MAX_SWAP_ATTEMPTS = 55_000;

function searchLargeGroup(space: SearchSpace, candidates: Layout[]): Lineup {
  const swaps = listSwaps(space);
  const attemptsPerCandidate = swaps.length * LARGE_GROUP_PASS_COUNT;
  const candidateCount = Math.floor(LARGE_GROUP_MAX_SWAP_ATTEMPTS / attemptsPerCandidate);
  const bestCandidates = candidates.slice(0, candidateCount);
  return getLineup(space, findBestRefinement(space, swaps, bestCandidates, LARGE_GROUP_PASS_COUNT));
}

function searchSmallGroup(
  request: PairingRequest,
  space: SearchSpace,
  candidates: Layout[],
  random: RandomSource,
): Lineup {
  const swaps = listSwaps(space);
  const layouts = candidates
    .slice(0, SMALL_GROUP_CANDIDATE_COUNT)
    .map((candidate) => refineLayout(space, swaps, candidate, SMALL_GROUP_PASS_COUNT));
  const lookAheadCandidates = selectLookAheadCandidates(
    space,
    request.pairHistory,
    layouts,
    candidates[0].score,
  );
  return selectLowestTotal(request, lookAheadCandidates, random).lineup;
}

/**
 * Returns the lineup of the next round. Iteration counts bound the work, so the result depends
 * only on `request` and `random`. docs/pairing.md describes the method.
 *
 * @returns `null` when `request.excludedMatchups` holds every valid set of matchups.
 * @throws RangeError if `request.players` cannot fill one court.
 */
export function generateRound(request: PairingRequest, random: RandomSource): Lineup | null {
  const space = createSearchSpace(request);
  const candidates = createCandidates(space, random);
  if (candidates.length === 0) {
    return null;
  }
  return request.players.length <= SMALL_GROUP_MAX_PLAYER_COUNT
    ? searchSmallGroup(request, space, candidates, random)
    : searchLargeGroup(space, candidates);
}

/**
 * Whether at least two valid sets of matchups exist, ignoring `request.excludedMatchups`.
 *
 * @throws RangeError if `request.players` cannot fill one court.
 */
export function hasAlternativeLineup(request: PairingRequest): boolean {
  const [, secondSlots] = enumerateSlots(createSearchSpace(request));
  return secondSlots !== undefined;
}
