// Sentences that explain a round to the organiser. `null` means that there is nothing to explain.
import type { ConsecutiveRest } from "@/lib/session/consecutiveRests";
import { hasAlternatingGroups, type CourtUsage } from "@/lib/session/courtUsage";
import { countUnscoredMatches } from "@/lib/session/rounds";
import type { Round } from "@/lib/session/schema";

import {
  formatCount,
  formatLabels,
  formatList,
  formatPlayerCount,
  formatRosterSize,
  getPlayerNoun,
} from "./format";

/** A court lacks at most four players. */
const NUMBER_WORDS = ["no", "one", "two", "three", "four"];

/** "7 men, 5 women: one more woman opens court 3." */
export function formatEmptyCourtMessage({
  courtsInUse,
  emptyCourtCount,
  queues,
}: CourtUsage): string | null {
  if (emptyCourtCount === 0) {
    return null;
  }
  const roster = formatRosterSize(queues);
  const incompleteQueues = queues.filter((queue) => queue.missingCount > 0);
  const missingPlayers = formatList(
    incompleteQueues.map(
      ({ missingCount, gender }) =>
        `${NUMBER_WORDS[missingCount]} more ${getPlayerNoun(gender, missingCount)}`,
    ),
  );
  const isSingular = incompleteQueues.length === 1 && incompleteQueues[0].missingCount === 1;
  if (courtsInUse === 0) {
    return `${roster}: ${missingPlayers} ${isSingular ? "is" : "are"} needed for a round.`;
  }
  return `${roster}: ${missingPlayers} ${isSingular ? "opens" : "open"} court ${courtsInUse + 1}.`;
}

export function formatAlternatingGroupsMessage({ queues }: CourtUsage): string | null {
  const genders = queues.filter(hasAlternatingGroups).map((queue) => queue.gender);
  if (genders.length === 0) {
    return null;
  }
  const halves = formatList(genders.map((gender) => `half the ${getPlayerNoun(gender, 2)}`));
  const playerNoun = genders.length === 1 ? getPlayerNoun(genders[0]) : "of each";
  return `Exactly ${halves} rest, so they play in two groups that never meet. One more or one fewer ${playerNoun} would mix them.`;
}

export function formatConsecutiveRestMessage(rest: ConsecutiveRest): string {
  const verb = rest.players.length === 1 ? "rests" : "rest";
  const previouslyResting = formatPlayerCount(rest.previouslyRestingCount, rest.gender);
  return `${formatLabels(rest.players)} ${verb} twice in a row: ${previouslyResting} rested last round and only ${rest.playingCount} can play.`;
}

export function formatUnscoredMessage(round: Round): string | null {
  const count = countUnscoredMatches(round);
  const matches = formatCount(count, "match", "matches");
  return count === 0
    ? null
    : `${matches} in round ${round.number} ${count === 1 ? "has" : "have"} no result`;
}
