import type { Match, Round, Side } from "./schema";

export const SIDES: Side[] = ["A", "B"];

export type MatchOutcome = "won" | "lost" | "unscored";
export type Outcome = MatchOutcome | "rested" | "satOut" | "absent";

/** What one player did in one round. */
export interface Participation {
  outcome: Outcome;
  /** `null` when the player rested or was absent. */
  court: number | null;
  partnerIds: string[];
  opponentIds: string[];
}

export function getSideIds(match: Match, side: Side): string[] {
  return side === "A" ? match.sideA : match.sideB;
}

export function getOpposingSide(side: Side): Side {
  return side === "A" ? "B" : "A";
}

export function getMatchOutcome({ winner }: Match, side: Side): MatchOutcome {
  if (winner === null) {
    return "unscored";
  }
  return winner === side ? "won" : "lost";
}

function getOffCourtOutcome(round: Round, playerId: string): Outcome {
  if (round.requestedRestIds?.includes(playerId)) {
    return "satOut";
  }
  return round.restingIds.includes(playerId) ? "rested" : "absent";
}

export function getParticipation(round: Round, playerId: string): Participation {
  for (const match of round.matches) {
    const side = SIDES.find((candidate) => getSideIds(match, candidate).includes(playerId));
    if (side) {
      return {
        outcome: getMatchOutcome(match, side),
        court: match.court,
        partnerIds: getSideIds(match, side).filter((id) => id !== playerId),
        opponentIds: getSideIds(match, getOpposingSide(side)),
      };
    }
  }
  const outcome = getOffCourtOutcome(round, playerId);
  return { outcome, court: null, partnerIds: [], opponentIds: [] };
}
