import { clonePairHistory, recordMatchups, resetPartnersIfComplete } from "./pairHistory";
import { recordParticipation } from "./participation";
import type { Lineup, Matchup, PairingRequest } from "./types";

/** Puts `matchups` on the lowest court numbers, in order. All other players rest. */
export function createLineup(
  { players, courtNumbers }: PairingRequest,
  matchups: Matchup[],
): Lineup {
  return {
    matchups: matchups.map(({ sideA, sideB }, courtIndex) => ({
      sideA,
      sideB,
      court: courtNumbers[courtIndex],
    })),
    restingIndexes: players
      .map((player) => player.index)
      .filter(
        (index) =>
          !matchups.some(({ sideA, sideB }) => sideA.includes(index) || sideB.includes(index)),
      ),
  };
}

/** The request for the round after `lineup`, with the same players, courts and fixed pairs. */
export function createNextRequest(request: PairingRequest, lineup: Lineup): PairingRequest {
  const { mode, courtNumbers, fixedPairs } = request;
  const players = request.players.map((player) => ({ ...player }));
  const pairHistory = clonePairHistory(request.pairHistory);
  recordParticipation(players, lineup);
  recordMatchups(pairHistory, lineup.matchups);
  resetPartnersIfComplete(pairHistory, mode, players, fixedPairs);
  return {
    mode,
    courtNumbers,
    players,
    pairHistory,
    fixedPairs,
    forcedRestingIndexes: [],
    excludedMatchups: [],
  };
}
