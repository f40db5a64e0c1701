import difference from "lodash/difference";
import union from "lodash/union";

import type { Match, Round, Session } from "./schema";

export function listMatchPlayerIds({ sideA, sideB }: Match): string[] {
  return [...sideA, ...sideB];
}

/** The ids of the players who were active in `round`, playing or resting. */
export function listRoundPlayerIds(round: Round): string[] {
  const playerIds = round.restingIds.slice();
  for (const match of round.matches) {
    playerIds.push(...match.sideA, ...match.sideB);
  }
  return playerIds;
}

/** The ids of the players of `round` when it was generated, before any swap. */
export function listGeneratedPlayerIds(round: Round): string[] {
  return difference(
    union(listRoundPlayerIds(round), round.swappedIds),
    round.joinedBySwapIds ?? [],
  );
}

export function findPlayerMatch(round: Round, playerId: string): Match | undefined {
  return round.matches.find((match) => listMatchPlayerIds(match).includes(playerId));
}

export function countUnscoredMatches(round: Round): number {
  return round.matches.filter((match) => match.winner === null).length;
}

export function hasResult(round: Round): boolean {
  return round.matches.some((match) => match.winner !== null);
}

export function findRound(session: Session, roundNumber: number): Round | undefined {
  return session.rounds[roundNumber - 1];
}

/** The round now on court. A completed session has none. */
export function findCurrentRound(session: Session): Round | undefined {
  return session.status === "active" ? session.rounds.at(-1) : undefined;
}
