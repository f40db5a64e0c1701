import type { PairingPlayer } from "./types";

/** The players of one rest queue who can be on court. All others in the queue rest. */
export interface Selection {
  /** Players who play in every layout. */
  requiredIndexes: number[];
  /** Players of equal priority, of whom `openSlotCount` play. */
  tiedIndexes: number[];
  openSlotCount: number;
}

/** Negative when `first` has the higher priority to play. */
export function comparePriority(first: PairingPlayer, second: PairingPlayer): number {
  return (
    Number(second.restStreak > 0) - Number(first.restStreak > 0) ||
    second.rested - first.rested ||
    first.played - second.played
  );
}

export function selectPlayers(players: PairingPlayer[], slotCount: number): Selection {
  const cutoffPlayer = [...players].sort(comparePriority)[slotCount - 1];
  const requiredPlayers = players.filter((player) => comparePriority(player, cutoffPlayer) < 0);
  const tiedPlayers = players.filter((player) => comparePriority(player, cutoffPlayer) === 0);
  return {
    requiredIndexes: requiredPlayers.map((player) => player.index),
    tiedIndexes: tiedPlayers.map((player) => player.index),
    openSlotCount: slotCount - requiredPlayers.length,
  };
}
