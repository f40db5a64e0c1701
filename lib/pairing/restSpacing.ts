import type { PairingPlayer } from "./types";

/** The streak lengths between which the rests of one rest queue are evenly spaced. */
export interface StreakLimits {
  maxRestStreak: number;
  /** Applies to the games between two rests. */
  minPlayStreak: number;
  maxPlayStreak: number;
}

/**
 * The limits are wider than a strict rotation needs, because a strict rotation rests the same
 * players together in every round.
 */
export function getStreakLimits(playingCount: number, restingCount: number): StreakLimits {
  const meanRestInterval = (playingCount + restingCount) / restingCount;
  const minRestInterval = Math.floor(meanRestInterval) - 1;
  return {
    maxRestStreak: Math.floor(restingCount / playingCount) + 1,
    minPlayStreak: minRestInterval - 1,
    maxPlayStreak: Math.ceil(meanRestInterval),
  };
}

/** 1 if a rest in this round would violate `limits`, -1 if a game would, and otherwise 0. */
export function getSpacingPriority(player: PairingPlayer, limits: StreakLimits): number {
  const isRestEarly = player.hasRestedSinceArrival && player.playStreak < limits.minPlayStreak;
  if (isRestEarly || player.restStreak >= limits.maxRestStreak) {
    return 1;
  }
  return player.playStreak >= limits.maxPlayStreak ? -1 : 0;
}
