// Sentences that explain one round to the organiser. `null` means that there is nothing to say.
import compact from "lodash/compact";
import groupBy from "lodash/groupBy";

import type { ConsecutiveRests, RestingPlayer } from "@/lib/session/consecutiveRests";
import { getParticipation } from "@/lib/session/participation";
import type { Regeneration } from "@/lib/session/regeneration";
import { countUnscoredMatches } from "@/lib/session/rounds";
import type { Round } from "@/lib/session/schema";

import { formatCount, formatLabels, formatPlayerCount } from "./format";

/** "P5 and P6 rest twice in a row; P7 rests 3 times in a row". */
function formatRestStreaks(players: RestingPlayer[]): string {
  const clauses = Object.values(groupBy(players, "restStreak")).map((group) => {
    const frequency = group[0].restStreak === 2 ? "twice" : `${group[0].restStreak} times`;
    return `${formatLabels(group)} ${group.length === 1 ? "rests" : "rest"} ${frequency} in a row`;
  });
  return clauses.join("; ");
}

/** One sentence for each cause. */
export function formatConsecutiveRestMessages(rests: ConsecutiveRests): string[] {
  const { forcedPlayers, swappedPlayers, playingCount } = rests;
  const previouslyResting = formatPlayerCount(rests.previouslyRestingCount, rests.gender);
  return compact([
    forcedPlayers.length > 0 &&
      `${formatRestStreaks(forcedPlayers)}: ${previouslyResting} rested last round and only ${playingCount} can play.`,
    swappedPlayers.length > 0 && `${formatRestStreaks(swappedPlayers)} because of a swap.`,
  ]);
}

/** Where an active player is during the current round. */
export function formatLocation(round: Round, playerId: string): string {
  const { court, outcome } = getParticipation(round, playerId);
  switch (outcome) {
    case "absent":
      return "Waiting";
    case "rested":
      return "Resting";
    case "satOut":
      return "Sitting out";
    default:
      return `Court ${court}`;
  }
}

export function formatUnscoredMessage(round: Round): string | null {
  const count = countUnscoredMatches(round);
  const matches = formatCount(count, "match", "matches");
  return count === 0
    ? null
    : `${matches} in round ${round.number} ${count === 1 ? "has" : "have"} no result`;
}

export function formatRegenerationMessage({
  hasWrapped,
  extraRepeatCount,
}: Regeneration): string | null {
  if (hasWrapped) {
    return "You have seen every option, so these are the first matches again.";
  }
  return extraRepeatCount === 0
    ? null
    : `These matches repeat ${formatCount(extraRepeatCount, "more partnership")} than an earlier option.`;
}
