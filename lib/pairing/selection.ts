import { getSpacingPriority, getStreakLimits } from "./restSpacing";
import type { PairingPlayer } from "./types";

/** The players of one rest queue who can be on court. All others in the queue rest. */
export interface Selection {
  /** Players who play in every layout. */
  requiredIndexes: number[];
  /** Players of equal priority, of whom `openSlotCount` play and at least one rests. */
  tiedIndexes: number[];
  openSlotCount: number;
}

/** The selection order: negative when `first` has the higher priority to play. */
export function comparePriority(first: PairingPlayer, second: PairingPlayer): number {
  return (
    Number(second.restStreak > 0) - Number(first.restStreak > 0) ||
    second.rested - first.rested ||
    first.played - second.played
  );
}

function listIndexes(players: PairingPlayer[]): number[] {
  return players.map((player) => player.index);
}

/** Selects `slotCount` of one rest queue. Rest spacing decides only the selection order's ties. */
export function selectPlayers(
  queuePlayers: PairingPlayer[],
  slotCount: number,
  forcedRestingIndexes: number[],
): Selection {
  const players = queuePlayers.filter((player) => !forcedRestingIndexes.includes(player.index));
  if (players.length === slotCount) {
    return { requiredIndexes: listIndexes(players), tiedIndexes: [], openSlotCount: 0 };
  }

  const limits = getStreakLimits(slotCount, queuePlayers.length - slotCount);
  const comparePlayers = (first: PairingPlayer, second: PairingPlayer): number =>
    comparePriority(first, second) ||
    getSpacingPriority(second, limits) - getSpacingPriority(first, limits);
  const firstRestingPlayer = [...players].sort(comparePlayers)[slotCount];
  const requiredPlayers = players.filter(
    (player) => comparePlayers(player, firstRestingPlayer) < 0,
  );
  const tiedPlayers = players.filter((player) => comparePlayers(player, firstRestingPlayer) === 0);
  const openSlotCount = slotCount - requiredPlayers.length;
  return {
    requiredIndexes: listIndexes(requiredPlayers),
    tiedIndexes: openSlotCount > 0 ? listIndexes(tiedPlayers) : [],
    openSlotCount,
  };
}
