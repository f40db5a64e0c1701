// Builds requests and runs the engine without a session. Only tests import this file.
import range from "lodash/range";
import times from "lodash/times";

import { generateRound } from "@/lib/pairing/generateRound";
import { createLineup, createNextRequest } from "@/lib/pairing/lineup";
import { createPairHistory } from "@/lib/pairing/pairHistory";
import { createPairingPlayer } from "@/lib/pairing/participation";
import { createRandomSource, type RandomSource } from "@/lib/pairing/random";
import {
  GENDERS,
  type FixedPair,
  type Lineup,
  type Matchup,
  type PairingRequest,
} from "@/lib/pairing/types";

export interface RequestOptions extends Partial<PairingRequest> {
  playerCount: number;
  /** The number of available courts, numbered from 1. */
  courtCount?: number;
}

/** A request for round 1. In Mixed Doubles, even indexes are men and odd indexes are women. */
export function buildRequest({
  mode = "doubles",
  playerCount,
  courtCount = 1,
  ...overrides
}: RequestOptions): PairingRequest {
  return {
    mode,
    courtNumbers: range(1, courtCount + 1),
    players: times(playerCount, (index) =>
      createPairingPlayer(index, mode === "mixed" ? GENDERS[index % 2] : null),
    ),
    pairHistory: createPairHistory(playerCount),
    fixedPairs: [],
    forcedRestingIndexes: [],
    excludedMatchups: [],
    ...overrides,
  };
}

/** Pairs players 0 and 1, 2 and 3, and so on. */
export function buildFixedPairs(pairCount: number): FixedPair[] {
  return times(pairCount, (pairIndex) => [2 * pairIndex, 2 * pairIndex + 1]);
}

/** Parses player indexes, as in "0 1 vs 2 3, 4 5 vs 6 7". */
export function parseMatchups(description: string): Matchup[] {
  return description.split(", ").map((matchup) => {
    const [sideA, sideB] = matchup.split(" vs ").map((side) => side.split(" ").map(Number));
    return { sideA, sideB };
  });
}

/** Returns the request that follows one round for each of `descriptions`. */
export function applyRounds(request: PairingRequest, ...descriptions: string[]): PairingRequest {
  return descriptions.reduce(
    (current, description) =>
      createNextRequest(current, createLineup(current, parseMatchups(description))),
    request,
  );
}

export function generateLineup(
  request: PairingRequest,
  random: RandomSource = createRandomSource(1),
): Lineup {
  const lineup = generateRound(request, random);
  if (lineup === null) {
    throw new Error("generateRound returned null");
  }
  return lineup;
}

/** Generates consecutive rounds with the players, courts and fixed pairs of `firstRequest`. */
export function generateLineups(
  firstRequest: PairingRequest,
  roundCount: number,
  seed: number,
): Lineup[] {
  const random = createRandomSource(seed);
  let request = firstRequest;
  return times(roundCount, () => {
    const lineup = generateLineup(request, random);
    request = createNextRequest(request, lineup);
    return lineup;
  });
}

export function listTeams(matchups: Matchup[]): number[][] {
  return matchups.flatMap(({ sideA, sideB }) => [sideA, sideB]);
}

export function createTeamKey(team: number[]): string {
  return [...team].sort((firstIndex, secondIndex) => firstIndex - secondIndex).join(" ");
}

/** Equal for two sets of matchups that differ only in the order of courts, sides or teammates. */
export function createMatchupsKey(matchups: Matchup[]): string {
  return matchups
    .map(({ sideA, sideB }) => [sideA, sideB].map(createTeamKey).sort().join(" vs "))
    .sort()
    .join(", ");
}
