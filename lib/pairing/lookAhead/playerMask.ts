import type { PairingPlayer } from "../types";

/** A subset of a request's players, in which bit `i` is `players[i]`. It holds at most 31. */
export type PlayerMask = number;

export function createPlayerMask(players: PairingPlayer[], playerIndexes: number[]): PlayerMask {
  return playerIndexes.reduce(
    (mask, playerIndex) =>
      mask | (1 << players.findIndex((player) => player.index === playerIndex)),
    0,
  );
}

/** Returns the subset that holds only the first player of `mask`. */
export function getFirstPlayerMask(mask: PlayerMask): PlayerMask {
  return mask & -mask;
}

export function mergeMasks(masks: PlayerMask[]): PlayerMask {
  return masks.reduce((union, mask) => union | mask, 0);
}
