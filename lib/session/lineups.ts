// Converts between stored rounds, which use player ids, and engine lineups, which use indexes.
import type { Lineup } from "@/lib/pairing/types";

import type { Player, Round } from "./schema";

export function convertRoundsToLineups(players: Player[], rounds: Round[]): Lineup[] {
  const indexById = Object.fromEntries(players.map((player, index) => [player.id, index]));
  const getIndex = (playerId: string): number => indexById[playerId];
  return rounds.map((round) => ({
    matchups: round.matches.map(({ court, sideA, sideB }) => ({
      court,
      sideA: sideA.map(getIndex),
      sideB: sideB.map(getIndex),
    })),
    restingIndexes: round.restingIds.map(getIndex),
  }));
}

export function convertLineupToRound(
  players: Player[],
  lineup: Lineup,
  roundNumber: number,
  createdAt: string,
): Round {
  const getId = (playerIndex: number): string => players[playerIndex].id;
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
  };
}
