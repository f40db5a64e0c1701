import isEqual from "lodash/isEqual";
import union from "lodash/union";
import xor from "lodash/xor";

import { getCourtUsage } from "./courtUsage";
import { filterPairsWithin, subtractPairs } from "./fixedPairs";
import { filterActivePlayers } from "./players";
import { listRoundPlayerIds } from "./rounds";
import { omitIfEmpty, type PlayerIdPair, type Round, type Session } from "./schema";

/** Everything that the organiser can change between two rounds. */
export interface RoundSettings {
  playerIds: string[];
  /** The courts in use, in ascending order. */
  courtNumbers: number[];
  requestedRestIds: string[];
  fixedPairs: PlayerIdPair[];
}

function listActiveIds(session: Session): string[] {
  return filterActivePlayers(session.players).map((player) => player.id);
}

export function getRoundSettings(round: Round): RoundSettings {
  return {
    playerIds: listRoundPlayerIds(round),
    courtNumbers: round.matches.map((match) => match.court),
    requestedRestIds: round.requestedRestIds ?? [],
    fixedPairs: round.fixedPairs ?? [],
  };
}

export function getNextRoundSettings(session: Session): RoundSettings {
  const playerIds = listActiveIds(session);
  return {
    playerIds,
    courtNumbers: session.courtNumbers.slice(0, getCourtUsage(session).usedCourtCount),
    requestedRestIds: session.requestedRestIds ?? [],
    fixedPairs: filterPairsWithin(session.fixedPairs, playerIds),
  };
}

/** The session without its newest round, with that round's rest requests pending again. */
export function revertNewestRound(session: Session): Session {
  const activeIds = listActiveIds(session);
  const requestedRestIds = union(session.rounds.at(-1)?.requestedRestIds, session.requestedRestIds);
  return {
    ...session,
    rounds: session.rounds.slice(0, -1),
    requestedRestIds: omitIfEmpty(requestedRestIds.filter((id) => activeIds.includes(id))),
  };
}

/** Whether regenerating the newest round would use other settings than `round` has. */
export function haveSettingsChanged(session: Session, round: Round): boolean {
  const previous = getRoundSettings(round);
  const next = getNextRoundSettings(revertNewestRound(session));
  const previousPairs = filterPairsWithin(previous.fixedPairs, previous.playerIds);
  return (
    xor(previous.playerIds, next.playerIds).length > 0 ||
    !isEqual(previous.courtNumbers, next.courtNumbers) ||
    xor(previous.requestedRestIds, next.requestedRestIds).length > 0 ||
    previousPairs.length !== next.fixedPairs.length ||
    subtractPairs(next.fixedPairs, previousPairs).length > 0
  );
}
