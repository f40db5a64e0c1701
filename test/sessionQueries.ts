import { deriveCounters } from "@/lib/session/counters";
import { filterActivePlayers } from "@/lib/session/players";
import type { Round, Session } from "@/lib/session/schema";

export function listTeamKeys(round: Round): string[] {
  return round.matches.flatMap(({ sideA, sideB }) => [sideA, sideB].map(createTeamKey));
}

function createTeamKey(playerIds: string[]): string {
  return [...playerIds].sort().join("+");
}

/** Equal for two rounds that differ only in the order of courts, sides or teammates. */
export function listMatchKeys(round: Round): string[] {
  return round.matches
    .map(({ sideA, sideB }) => [sideA, sideB].map(createTeamKey).sort().join(" vs "))
    .sort();
}

function listActiveRestCounts(session: Session): number[] {
  return filterActivePlayers(deriveCounters(session).players).map((player) => player.rested);
}

export function getRestDifference(session: Session): number {
  const restCounts = listActiveRestCounts(session);
  return Math.max(...restCounts) - Math.min(...restCounts);
}
