import sortBy from "lodash/sortBy";
import times from "lodash/times";

import { createRandomLayout } from "./candidates";
import { getLineup, getMatchups, hasMatchups, type Layout } from "./layout";
import { findBestRefinement } from "./localSearch";
import { clonePairHistory, recordMatchups, resetPartnersIfComplete } from "./pairHistory";
import { recordParticipation } from "./participation";
import type { RandomSource } from "./random";
import { OPPONENT_WEIGHT } from "./score";
import { createSearchSpace, type SearchSpace } from "./searchSpace";
import { listSwaps } from "./swaps";
import type { Lineup, Matchup, PairHistory, PairingRequest } from "./types";

/** A round may take up to two extra repeat opponents to avoid a higher cost in later rounds. */
const SCORE_TOLERANCE = 2 * OPPONENT_WEIGHT;
/** Bounds the work: each candidate costs a search of every future round. */
const MAX_CANDIDATE_COUNT = 6;
/** A deeper look-ahead costs another search for each candidate and removes few repeats. */
const FUTURE_ROUND_COUNT = 2;
/** Future rounds only rank the candidates, so their search is shorter than the current round's. */
const FUTURE_RESTART_COUNT = 8;
const FUTURE_PASS_COUNT = 3;

interface LookAheadCandidate {
  lineup: Lineup;
  score: number;
  /** The number of teams that also played together in the previous round. */
  repeatedTeamCount: number;
}

function countRepeatedTeams(history: PairHistory, matchups: Matchup[]): number {
  const teams = matchups.flatMap(({ sideA, sideB }) => [sideA, sideB]);
  return teams.filter(
    (team) =>
      team.length === 2 && history.lastPartnerRound[team[0]][team[1]] === history.roundCount,
  ).length;
}

function removeDuplicateLayouts(space: SearchSpace, layouts: Layout[]): Layout[] {
  const seenMatchups: Matchup[][] = [];
  return layouts.filter((layout) => {
    if (seenMatchups.some((matchups) => hasMatchups(space, layout.slots, matchups))) {
      return false;
    }
    seenMatchups.push(getMatchups(space, layout));
    return true;
  });
}

/** Returns the best distinct layouts that are within tolerance and at most `maxScore`. */
export function selectLookAheadCandidates(
  space: SearchSpace,
  history: PairHistory,
  layouts: Layout[],
  maxScore: number,
): LookAheadCandidate[] {
  const lowestScore = Math.min(...layouts.map((layout) => layout.score));
  const scoreLimit = Math.min(lowestScore + SCORE_TOLERANCE, maxScore);
  const eligibleLayouts = layouts.filter((layout) => layout.score <= scoreLimit);
  const candidates = removeDuplicateLayouts(space, eligibleLayouts).map((layout) => {
    const lineup = getLineup(space, layout);
    const repeatedTeamCount = countRepeatedTeams(history, lineup.matchups);
    return { lineup, score: layout.score, repeatedTeamCount };
  });
  return sortBy(candidates, ["score", "repeatedTeamCount"]).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the request for the round after `lineup`, assuming an unchanged roster. */
function createNextRequest(request: PairingRequest, lineup: Lineup): PairingRequest {
  const { mode, fixedPairs } = request;
  const players = request.players.map((player) => ({ ...player }));
  const pairHistory = clonePairHistory(request.pairHistory);
  recordParticipation(players, lineup);
  recordMatchups(pairHistory, lineup.matchups);
  resetPartnersIfComplete(pairHistory, mode, players, fixedPairs);
  return { ...request, players, pairHistory, forcedRestingIndexes: [], excludedMatchups: [] };
}

/** Sums the scores of the candidate and its future rounds. Stops once the sum reaches `bound`. */
function estimateTotalScore(
  currentRequest: PairingRequest,
  candidate: LookAheadCandidate,
  bound: number,
  random: RandomSource,
): number {
  let request = currentRequest;
  let lineup = candidate.lineup;
  let totalScore = candidate.score;
  for (let depth = 0; depth < FUTURE_ROUND_COUNT && totalScore < bound; depth++) {
    request = createNextRequest(request, lineup);
    const space = createSearchSpace(request);
    const initialLayouts = times(FUTURE_RESTART_COUNT, () => createRandomLayout(space, random));
    const layout = findBestRefinement(space, listSwaps(space), initialLayouts, FUTURE_PASS_COUNT);
    lineup = getLineup(space, layout);
    totalScore += layout.score;
  }
  return totalScore;
}

/**
 * Returns the candidate with the lowest total score over this round and the future rounds. Of
 * equal totals the fewest repeated teams wins, because a partner reset makes a repeated team free.
 */
export function selectLowestTotal(
  request: PairingRequest,
  candidates: LookAheadCandidate[],
  random: RandomSource,
): LookAheadCandidate {
  let bestCandidate = candidates[0];
  if (candidates.length === 1) {
    return bestCandidate;
  }
  let bestTotalScore = Infinity;
  for (const candidate of sortBy(candidates, "repeatedTeamCount")) {
    const totalScore = estimateTotalScore(request, candidate, bestTotalScore, random);
    if (totalScore < bestTotalScore) {
      bestCandidate = candidate;
      bestTotalScore = totalScore;
    }
  }
  return bestCandidate;
}
