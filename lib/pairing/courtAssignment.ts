import { indexPlayers } from "./participation";
import type { Matchup, PairingPlayer, PairingRequest } from "./types";

/** One more round on a court costs more than the shorter streaks of all 32 players together. */
const STREAK_COST_BASE = 33;
/** Keeps the costs exact integers. A streak on a session's only court has no other limit. */
const MAX_COSTED_STREAK = 8;

function getCourtCost(players: PairingPlayer[], court: number): number {
  let cost = 0;
  for (const { lastCourt, courtStreak } of players) {
    if (lastCourt === court && courtStreak > 0) {
      cost += STREAK_COST_BASE ** Math.min(courtStreak, MAX_COSTED_STREAK);
    }
  }
  return cost;
}

/**
 * Returns `matchups` in the order of `request.courtNumbers`. Two matchups exchange courts for as
 * long as that lowers the cost of players who stay on their court.
 */
export function orderMatchupsByCourt(request: PairingRequest, matchups: Matchup[]): Matchup[] {
  const playerByIndex = indexPlayers(request.players);
  const entries = matchups.map((matchup) => {
    const players = matchup.sideA.concat(matchup.sideB).map((index) => playerByIndex[index]);
    return { matchup, costs: request.courtNumbers.map((court) => getCourtCost(players, court)) };
  });

  let hasImproved = true;
  while (hasImproved) {
    hasImproved = false;
    for (let firstIndex = 0; firstIndex < entries.length; firstIndex++) {
      for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
        const first = entries[firstIndex];
        const second = entries[secondIndex];
        const currentCost = first.costs[firstIndex] + second.costs[secondIndex];
        if (first.costs[secondIndex] + second.costs[firstIndex] < currentCost) {
          entries[firstIndex] = second;
          entries[secondIndex] = first;
          hasImproved = true;
        }
      }
    }
  }
  return entries.map((entry) => entry.matchup);
}
