// Creates and updates the per-player state that the engine reads.
import type { Gender, Lineup, PairingPlayer } from "./types";

export function createPairingPlayer(index: number, gender: Gender | null): PairingPlayer {
  return { index, gender, played: 0, rested: 0, restStreak: 0 };
}

/** Mutates `player`, who was not in the previous round: an absence ends every streak. */
export function recordAbsence(player: PairingPlayer): void {
  player.restStreak = 0;
}

/** Mutates `players`, who are all the players of `lineup`. */
export function recordParticipation(players: PairingPlayer[], lineup: Lineup): void {
  for (const player of players) {
    if (lineup.restingIndexes.includes(player.index)) {
      player.rested += 1;
      player.restStreak += 1;
    } else {
      player.played += 1;
      player.restStreak = 0;
    }
  }
}
