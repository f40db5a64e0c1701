// Sentences about how the next round fills the courts. `null` means that there is nothing to say.
import { MAX_COURT_COUNT } from "@/constants/limits";
import {
  getCourtUsage,
  hasAlternatingGroups,
  listCourtsClosedByRequests,
  type CourtUsage,
} from "@/lib/session/courtUsage";
import { listSortedPlayers } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";

import {
  formatCourtNumbers,
  formatLabels,
  formatList,
  formatPlayerCount,
  getPlayerNoun,
} from "./format";

/** A court lacks at most four players. */
const NUMBER_WORDS = ["no", "one", "two", "three", "four"];

/** "Next round has 7 men and 5 women: one more woman opens court 3." */
export function formatEmptyCourtMessage(usage: CourtUsage): string | null {
  const { usedCourtCount, emptyCourtNumbers, requestedRestCount, queues } = usage;
  if (emptyCourtNumbers.length === 0) {
    return null;
  }
  const availablePlayers = formatList(
    queues.map(({ availableCount, gender }) => formatPlayerCount(availableCount, gender)),
  );
  const sittingOut = requestedRestCount > 0 ? `, besides ${requestedRestCount} sitting out` : "";
  const incompleteQueues = queues.filter((queue) => queue.missingCount > 0);
  const missingPlayers = formatList(
    incompleteQueues.map(
      ({ missingCount, gender }) =>
        `${NUMBER_WORDS[missingCount]} more ${getPlayerNoun(gender, missingCount)}`,
    ),
  );
  const isSingular = incompleteQueues.length === 1 && incompleteQueues[0].missingCount === 1;
  const effect =
    usedCourtCount === 0
      ? `${isSingular ? "is" : "are"} needed`
      : `${isSingular ? "opens" : "open"} court ${emptyCourtNumbers[0]}`;
  return `Next round has ${availablePlayers}${sittingOut}: ${missingPlayers} ${effect}.`;
}

/** A player who sits out changes the groups for one round, so then there is no message. */
export function formatAlternatingGroupsMessage(usage: CourtUsage): string | null {
  const { usedCourtCount, requestedRestCount, queues } = usage;
  const genders = queues.filter(hasAlternatingGroups).map((queue) => queue.gender);
  if (genders.length === 0 || requestedRestCount > 0) {
    return null;
  }
  const halves = formatList(genders.map((gender) => `half the ${getPlayerNoun(gender, 2)}`));
  const canAddCourt =
    usedCourtCount < MAX_COURT_COUNT && queues.every((queue) => queue.missingCount === 0);
  const remedy = canAddCourt ? "Another court or a swap" : "A swap";
  return `Exactly ${halves} rest in the coming rounds, so the same two groups take turns. ${remedy} would mix them.`;
}

export function formatRestRequestMessage(session: Session): string | null {
  const players = listSortedPlayers(session.players, session.requestedRestIds);
  if (players.length === 0) {
    return null;
  }
  const request = `${formatLabels(players)} ${players.length === 1 ? "sits" : "sit"} out next round`;
  const closedCourts = listCourtsClosedByRequests(session);
  if (closedCourts.length === 0) {
    return `${request}.`;
  }
  return getCourtUsage(session).usedCourtCount === 0
    ? `${request}, which leaves too few players for a match.`
    : `${request}, which closes ${formatCourtNumbers(closedCourts)}.`;
}
