import difference from "lodash/difference";
import intersection from "lodash/intersection";
import partition from "lodash/partition";

import { filterPairsWithin, subtractPairs } from "./fixedPairs";
import { findRound, listRoundPlayerIds } from "./rounds";
import { getNextRoundSettings, getRoundSettings, type RoundSettings } from "./roundSettings";
import type { PlayerIdPair, Round, Session } from "./schema";

export interface RoundChanges {
  joinedIds: string[];
  rejoinedIds: string[];
  leftIds: string[];
  openedCourts: number[];
  closedCourts: number[];
  addedPairs: PlayerIdPair[];
  removedPairs: PlayerIdPair[];
  /** The rest requests for a round that has not been generated yet. */
  pendingRestIds: string[];
}

function getSettingsAfter(session: Session, round: Round): RoundSettings {
  const nextRound = findRound(session, round.number + 1);
  if (nextRound) {
    return { ...getRoundSettings(nextRound), requestedRestIds: [] };
  }
  const settings = getNextRoundSettings(session);
  // A completed session has no next round, so only its arrivals and departures took effect.
  return session.status === "active"
    ? settings
    : { ...getRoundSettings(round), playerIds: settings.playerIds, requestedRestIds: [] };
}

/** What changed between `round` and the following round, or since `round` if it is the newest. */
export function getChangesAfterRound(session: Session, round: Round): RoundChanges {
  const before = getRoundSettings(round);
  const after = getSettingsAfter(session, round);
  const [rejoinedIds, joinedIds] = partition(difference(after.playerIds, before.playerIds), (id) =>
    session.rounds
      .slice(0, round.number)
      .some((earlier) => listRoundPlayerIds(earlier).includes(id)),
  );
  return {
    joinedIds,
    rejoinedIds,
    leftIds: difference(before.playerIds, after.playerIds),
    openedCourts: difference(after.courtNumbers, before.courtNumbers),
    closedCourts: difference(before.courtNumbers, after.courtNumbers),
    addedPairs: subtractPairs(after.fixedPairs, before.fixedPairs),
    // A departure only suspends a pair.
    removedPairs: filterPairsWithin(
      subtractPairs(before.fixedPairs, after.fixedPairs),
      intersection(before.playerIds, after.playerIds),
    ),
    pendingRestIds: after.requestedRestIds,
  };
}

/** Keeps the court changes, and the changes that involve `playerId`. */
export function filterChangesByPlayer(changes: RoundChanges, playerId: string): RoundChanges {
  const filterIds = (ids: string[]): string[] => intersection(ids, [playerId]);
  const filterPairs = (pairs: PlayerIdPair[]): PlayerIdPair[] =>
    pairs.filter((pair) => pair.includes(playerId));
  return {
    ...changes,
    joinedIds: filterIds(changes.joinedIds),
    rejoinedIds: filterIds(changes.rejoinedIds),
    leftIds: filterIds(changes.leftIds),
    addedPairs: filterPairs(changes.addedPairs),
    removedPairs: filterPairs(changes.removedPairs),
    pendingRestIds: filterIds(changes.pendingRestIds),
  };
}
