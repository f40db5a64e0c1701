// Compares candidates by simulating the rounds that follow each of them.
import { createLineup, createNextRequest } from "../lineup";
import type { RandomSource } from "../random";
import { createRandomLayout } from "../search/randomLayouts";
import { createSearchContext } from "../search/searchContext";
import { refineLayout } from "../search/tabuSearch";
import type { Candidate, Mode, PairingRequest } from "../types";

/** Bounds the work: 3 future rounds on one court, 2 on two courts, and otherwise 1. */
const MIN_FUTURE_MATCHUP_COUNT = 3;
/** Singles has no cycle completion check, so it needs a second round at any number of courts. */
const SINGLES_FUTURE_ROUND_COUNT = 2;
/** Future rounds only rank the candidates, so their search is shorter than the current round's. */
const FUTURE_RUN_COUNT = 3;
/** A future round's score is an estimate, so it counts less than the candidate's exact score. */
const FUTURE_ROUND_WEIGHT = 0.5;

function countFutureRounds(mode: Mode, matchupsPerRound: number): number {
  return mode === "singles"
    ? SINGLES_FUTURE_ROUND_COUNT
    : Math.ceil(MIN_FUTURE_MATCHUP_COUNT / matchupsPerRound);
}

function searchFutureRound(request: PairingRequest, random: RandomSource): Candidate {
  const context = createSearchContext(request, random);
  return refineLayout(context, createRandomLayout(context.space, random), {
    runCount: FUTURE_RUN_COUNT,
    stepsPerRun: context.space.courtSlotCount,
    candidateCount: 1,
  })[0];
}

/** Sums the scores of `candidate` and its future rounds. Stops once the sum reaches `bound`. */
function estimateTotalScore(
  currentRequest: PairingRequest,
  candidate: Candidate,
  bound: number,
  random: RandomSource,
): number {
  const futureRoundCount = countFutureRounds(currentRequest.mode, candidate.matchups.length);
  let request = currentRequest;
  let round = candidate;
  let totalScore = candidate.score;
  for (let depth = 0; depth < futureRoundCount && totalScore < bound; depth++) {
    request = createNextRequest(request, createLineup(request, round.matchups));
    round = searchFutureRound(request, random);
    totalScore += FUTURE_ROUND_WEIGHT * round.score;
  }
  return totalScore;
}

/** Returns the first candidate with the lowest total score over its round and the future ones. */
export function selectLowestTotal(
  request: PairingRequest,
  candidates: Candidate[],
  random: RandomSource,
): Candidate {
  let bestCandidate = candidates[0];
  if (candidates.length === 1) {
    return bestCandidate;
  }
  let bestTotalScore = Infinity;
  for (const candidate of candidates) {
    const totalScore = estimateTotalScore(request, candidate, bestTotalScore, random);
    if (totalScore < bestTotalScore) {
      bestCandidate = candidate;
      bestTotalScore = totalScore;
    }
  }
  return bestCandidate;
}
