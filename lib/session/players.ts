import sortBy from "lodash/sortBy";

import type { Gender } from "@/lib/pairing/types";

import type { Player } from "./schema";

/** Players are only ever appended to a session, so `playerIndex` never repeats a label. */
export function createPlayer(playerIndex: number, gender: Gender | null): Player {
  const playerNumber = playerIndex + 1;
  return { id: `p${playerNumber}`, label: `P${playerNumber}`, gender, status: "active" };
}

export function filterActivePlayers<Item extends Player>(players: Item[]): Item[] {
  return players.filter((player) => player.status === "active");
}

/** Returns the players with the given ids, in the order of `players`. */
export function filterPlayersById<Item extends Player>(players: Item[], ids: string[]): Item[] {
  const idSet = new Set(ids);
  return players.filter((player) => idSet.has(player.id));
}

/** Returns the players with the given ids in label order, men before women. */
export function listPlayersInDisplayOrder(players: Player[], ids: string[]): Player[] {
  return sortBy(filterPlayersById(players, ids), (player) => player.gender === "F");
}
