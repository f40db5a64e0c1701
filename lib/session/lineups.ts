// Converts between stored rounds, which use player ids, and engine lineups, which use indexes.
import type { FixedPair, Lineup } from "@/lib/pairing/types";

import { getNextRoundSettings } from "./roundSettings";
import { omitIfEmpty, type Player, type PlayerIdPair, type Round, type Session } from "./schema";

export type IndexLookup = (playerId: string) => number;

export function createIndexLookup(players: Player[]): IndexLookup {
  const indexById = Object.fromEntries(players.map((player, index) => [player.id, index]));
  return (playerId) => indexById[playerId];
}

export function convertFixedPairs(
  fixedPairs: PlayerIdPair[] | undefined,
  getIndex: IndexLookup,
): FixedPair[] {
  return fixedPairs?.map(([firstId, secondId]) => [getIndex(firstId), getIndex(secondId)]) ?? [];
}

export function convertRoundToLineup(round: Round, getIndex: IndexLookup): Lineup {
  return {
    matchups: round.matches.map(({ court, sideA, sideB }) => ({
      court,
      sideA: sideA.map(getIndex),
      sideB: sideB.map(getIndex),
    })),
    restingIndexes: round.restingIds.map(getIndex),
  };
}

/** Returns the round that follows the rounds of `session`. */
export function convertLineupToRound(session: Session, lineup: Lineup, createdAt: string): Round {
  const getId = (playerIndex: number): string => session.players[playerIndex].id;
  const roundNumber = session.rounds.length + 1;
  const { requestedRestIds, fixedPairs } = getNextRoundSettings(session);
  return {
    id: `r${roundNumber}`,
    number: roundNumber,
    createdAt,
    matches: lineup.matchups.map(({ court, sideA, sideB }) => ({
      id: `r${roundNumber}c${court}`,
      court,
      sideA: sideA.map(getId),
      sideB: sideB.map(getId),
      winner: null,
    })),
    restingIds: lineup.restingIndexes.map(getId),
    requestedRestIds: omitIfEmpty(requestedRestIds),
    fixedPairs: omitIfEmpty(fixedPairs),
  };
}
