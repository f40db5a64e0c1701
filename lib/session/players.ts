import range from "lodash/range";
import sortBy from "lodash/sortBy";

import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { collectNameKeys, findNameError, sortByLabel, type NameError } from "@/lib/names/names";
import type { Gender } from "@/lib/pairing/types";

import { listRoundPlayerIds } from "./rounds";
import type { Player, Session } from "./schema";

export function createPlayer(playerNumber: number, gender: Gender | null, name?: string): Player {
  return { id: `p${playerNumber}`, label: name ?? `P${playerNumber}`, gender, status: "active" };
}

function getPlayerNumber(player: Player): number {
  return Number(player.id.slice(1));
}

/** The number after the highest in use. After P40, the number of a removed player is reused. */
export function getNextPlayerNumber(players: Player[]): number {
  const usedNumbers = players.map(getPlayerNumber);
  const nextNumber = Math.max(0, ...usedNumbers) + 1;
  const unusedNumber = range(1, nextNumber).find((number) => !usedNumbers.includes(number));
  return nextNumber > MAX_PLAYER_COUNT && unusedNumber ? unusedNumber : nextNumber;
}

export function getAutomaticLabel(player: Player): string {
  return `P${getPlayerNumber(player)}`;
}

export function hasName(player: Player): boolean {
  return player.label !== getAutomaticLabel(player);
}

/** A player's own automatic label is always valid. */
export function findLabelError(players: Player[], player: Player): NameError | null {
  const otherPlayers = players.filter(({ id }) => id !== player.id);
  return hasName(player) ? findNameError(player.label, collectNameKeys(otherPlayers)) : null;
}

/** A player who is in no round can be removed, or have their gender corrected. */
export function isInAnyRound(session: Session, playerId: string): boolean {
  return session.rounds.some(
    (round) => listRoundPlayerIds(round).includes(playerId) || round.swappedIds?.includes(playerId),
  );
}

export function findPlayer<Item extends Player>(players: Item[], id?: string): Item | undefined {
  return players.find((player) => player.id === id);
}

export function filterActivePlayers<Item extends Player>(players: Item[]): Item[] {
  return players.filter((player) => player.status === "active");
}

/** Returns the players with the given ids, in the order of `players`. */
export function filterPlayersById<Item extends Player>(
  players: Item[],
  ids: string[] = [],
): Item[] {
  const idSet = new Set(ids);
  return players.filter((player) => idSet.has(player.id));
}

/** Returns the players with the given ids, from A to Z. */
export function listSortedPlayers(players: Player[], ids?: string[]): Player[] {
  return sortByLabel(filterPlayersById(players, ids));
}

/** Returns the players of a team from A to Z, or the man first in Mixed Doubles. */
export function listTeamPlayers(players: Player[], ids: string[]): Player[] {
  return sortBy(listSortedPlayers(players, ids), (player) => player.gender === "F");
}
