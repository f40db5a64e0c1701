import countBy from "lodash/countBy";

import type { PlayerCounters, SessionCounters } from "./counters";
import { getOpposingSide, getSideIds } from "./participation";
import { filterActivePlayers } from "./players";
import type { Session } from "./schema";

export interface PlayerStats extends PlayerCounters {
  wins: number;
  losses: number;
  /** From 0 to 1, or `null` for a player with no scored match. */
  winRate: number | null;
  distinctPartnerCount: number;
  distinctOpponentCount: number;
}

export interface SessionStats {
  players: PlayerStats[];
  roundCount: number;
  matchCount: number;
  /** Over the active players. */
  maxRestDifference: number;
}

function countRecordedCells(row: (number | null)[]): number {
  return row.filter(Boolean).length;
}

function getMaxRestDifference(players: PlayerCounters[]): number {
  const restCounts = filterActivePlayers(players).map((player) => player.rested);
  return restCounts.length === 0 ? 0 : Math.max(...restCounts) - Math.min(...restCounts);
}

export function deriveStats(
  session: Session,
  { players, pairHistory }: SessionCounters,
): SessionStats {
  const matches = session.rounds.flatMap((round) => round.matches);
  const winsById = countBy(
    matches.flatMap((match) => (match.winner ? getSideIds(match, match.winner) : [])),
  );
  const lossesById = countBy(
    matches.flatMap((match) =>
      match.winner ? getSideIds(match, getOpposingSide(match.winner)) : [],
    ),
  );
  return {
    players: players.map((player) => {
      const wins = winsById[player.id] ?? 0;
      const losses = lossesById[player.id] ?? 0;
      return {
        ...player,
        wins,
        losses,
        winRate: wins + losses === 0 ? null : wins / (wins + losses),
        distinctPartnerCount: countRecordedCells(pairHistory.lastPartnerRound[player.index]),
        distinctOpponentCount: countRecordedCells(pairHistory.lastOpponentRound[player.index]),
      };
    }),
    roundCount: session.rounds.length,
    matchCount: matches.length,
    maxRestDifference: getMaxRestDifference(players),
  };
}
