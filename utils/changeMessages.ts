import upperFirst from "lodash/upperFirst";

import { listSortedPlayers } from "@/lib/session/players";
import type { RoundChanges } from "@/lib/session/roundChanges";
import type { Player } from "@/lib/session/schema";

import { formatCourtNumbers, formatLabels } from "./format";

/** One line for each change after round `roundNumber`, such as "Sam left after round 10". */
export function formatChangeLines(
  changes: RoundChanges,
  players: Player[],
  roundNumber: number,
): string[] {
  const time = `after round ${roundNumber}`;
  const formatPlayerLine = (ids: string[], predicate: string): string[] =>
    ids.length === 0 ? [] : [`${formatLabels(listSortedPlayers(players, ids))} ${predicate}`];
  const formatCourtLine = (courtNumbers: number[], predicate: string): string[] =>
    courtNumbers.length === 0
      ? []
      : [`${upperFirst(formatCourtNumbers(courtNumbers))} ${predicate}`];

  return [
    formatPlayerLine(changes.joinedIds, `joined ${time}`),
    formatPlayerLine(changes.rejoinedIds, `rejoined ${time}`),
    formatPlayerLine(changes.leftIds, `left ${time}`),
    formatCourtLine(changes.openedCourts, `opened ${time}`),
    formatCourtLine(changes.closedCourts, `closed ${time}`),
    ...changes.addedPairs.map((pair) => formatPlayerLine(pair, `became a fixed pair ${time}`)),
    ...changes.removedPairs.map((pair) => formatPlayerLine(pair, `ended their fixed pair ${time}`)),
    formatPlayerLine(changes.pendingRestIds, `will sit out round ${roundNumber + 1}`),
  ].flat();
}
