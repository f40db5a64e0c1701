import type { Mode } from "@/lib/pairing/types";

import type { Player, PlayerIdPair } from "./schema";

export function canBeFixedPair(mode: Mode, first: Player, second: Player): boolean {
  return mode === "mixed"
    ? first.gender !== second.gender
    : mode === "doubles" && first.id !== second.id;
}

export function findFixedPartnerId(
  fixedPairs: PlayerIdPair[] | undefined,
  playerId: string,
): string | undefined {
  return fixedPairs?.find((pair) => pair.includes(playerId))?.find((id) => id !== playerId);
}

export function isFixedPair(fixedPairs: PlayerIdPair[] | undefined, teamIds: string[]): boolean {
  return teamIds.length === 2 && findFixedPartnerId(fixedPairs, teamIds[0]) === teamIds[1];
}

/** Returns the pairs of `fixedPairs` that are not in `excludedPairs`. */
export function subtractPairs(
  fixedPairs: PlayerIdPair[],
  excludedPairs: PlayerIdPair[],
): PlayerIdPair[] {
  return fixedPairs.filter((pair) => !isFixedPair(excludedPairs, pair));
}

/** Returns the pairs whose two players are both in `playerIds`. */
export function filterPairsWithin(
  fixedPairs: PlayerIdPair[] | undefined,
  playerIds: string[],
): PlayerIdPair[] {
  return fixedPairs?.filter((pair) => pair.every((id) => playerIds.includes(id))) ?? [];
}
