import countBy from "lodash/countBy";
import sortBy from "lodash/sortBy";

import { sortByLabel } from "@/lib/names/names";

import type { PlayerCounters, SessionCounters } from "./counters";
import { getOpposingSide, getSideIds } from "./participation";
import type { Session } from "./schema";

interface PlayerResults {
  wins: number;
  losses: number;
  /** From 0 to 1, or `null` for a player with no scored match. */
  winRate: number | null;
}

export interface PlayerStats extends PlayerCounters, PlayerResults {
  /** From 1, and shared by equal players. `null` for a player with no scored match. */
  rank: number | null;
  distinctPartnerCount: number;
  distinctOpponentCount: number;
}

export interface SessionStats {
  /** By rank, then from A to Z. */
  players: PlayerStats[];
  roundCount: number;
  matchCount: number;
  /** Over the players of the newest round. */
  maxRestDifference: number;
}

function getMaxRestDifference(players: PlayerCounters[], roundNumber: number): number {
  const restCounts = players
    .filter((player) => player.lastActiveRound === roundNumber)
    .map((player) => player.rested);
  return restCounts.length === 0 ? 0 : Math.max(...restCounts) - Math.min(...restCounts);
}

function getRank({ wins, winRate }: PlayerResults, allResults: PlayerResults[]): number | null {
  if (winRate === null) {
    return null;
  }
  const betterResults = allResults.filter(
    (other) => other.wins > wins || (other.wins === wins && (other.winRate ?? 0) > winRate),
  );
  return betterResults.length + 1;
}

/** In the order of `session.players`. */
function listPlayerResults(session: Session): PlayerResults[] {
  const matches = session.rounds.flatMap((round) => round.matches);
  const winsById = countBy(
    matches.flatMap((match) => (match.winner ? getSideIds(match, match.winner) : [])),
  );
  const lossesById = countBy(
    matches.flatMap((match) =>
      match.winner ? getSideIds(match, getOpposingSide(match.winner)) : [],
    ),
  );
  return session.players.map(({ id }) => {
    const wins = winsById[id] ?? 0;
    const losses = lossesById[id] ?? 0;
    return { wins, losses, winRate: wins + losses === 0 ? null : wins / (wins + losses) };
  });
}

export function deriveStats(
  session: Session,
  { players, pairHistory }: SessionCounters,
): SessionStats {
  const results = listPlayerResults(session);
  const playerStats = players.map((player, index) => ({
    ...player,
    ...results[index],
    rank: getRank(results[index], results),
    distinctPartnerCount: pairHistory.lastPartnerRound[index].filter(Boolean).length,
    distinctOpponentCount: pairHistory.lastOpponentRound[index].filter(Boolean).length,
  }));
  return {
    players: sortBy(sortByLabel(playerStats), (player) => player.rank ?? Infinity),
    roundCount: session.rounds.length,
    matchCount: session.rounds.flatMap((round) => round.matches).length,
    maxRestDifference: getMaxRestDifference(players, session.rounds.length),
  };
}
