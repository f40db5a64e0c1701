// Creates and updates the per-player state that the engine reads.
import type { Gender, Lineup, PairingPlayer } from "./types";

export function createPairingPlayer(index: number, gender: Gender | null): PairingPlayer {
  return {
    index,
    gender,
    played: 0,
    rested: 0,
    restStreak: 0,
    playStreak: 0,
    hasRestedSinceArrival: false,
    lastCourt: null,
    courtStreak: 0,
  };
}

/** Mutates `player`, who was not in the previous round: an absence ends every streak. */
export function recordAbsence(player: PairingPlayer): void {
  player.restStreak = 0;
  player.playStreak = 0;
  player.hasRestedSinceArrival = false;
  player.courtStreak = 0;
}

export function recordRest(player: PairingPlayer): void {
  player.rested += 1;
  player.restStreak += 1;
  player.playStreak = 0;
  player.hasRestedSinceArrival = true;
  player.courtStreak = 0;
}

export function recordGame(player: PairingPlayer, court: number): void {
  player.played += 1;
  player.restStreak = 0;
  player.playStreak += 1;
  player.courtStreak = court === player.lastCourt ? player.courtStreak + 1 : 1;
  player.lastCourt = court;
}

/** Returns an array in which each player is at their own `index`. Other indexes are empty. */
export function indexPlayers(players: PairingPlayer[]): PairingPlayer[] {
  const playerByIndex: PairingPlayer[] = [];
  for (const player of players) {
    playerByIndex[player.index] = player;
  }
  return playerByIndex;
}

/** Mutates `players`, who are all the players of `lineup`. */
export function recordParticipation(players: PairingPlayer[], lineup: Lineup): void {
  const playerByIndex = indexPlayers(players);
  for (const { sideA, sideB, court } of lineup.matchups) {
    for (let memberIndex = 0; memberIndex < sideA.length; memberIndex++) {
      recordGame(playerByIndex[sideA[memberIndex]], court);
      recordGame(playerByIndex[sideB[memberIndex]], court);
    }
  }
  for (const playerIndex of lineup.restingIndexes) {
    recordRest(playerByIndex[playerIndex]);
  }
}
