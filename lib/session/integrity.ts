// The constraints between fields, which `sessionSchema` does not express.
import { getTeamSize } from "@/lib/pairing/courts";

import { listRoundPlayerIds } from "./rounds";
import type { Round, Session } from "./schema";

function areDistinctKnownIds(ids: string[] | undefined, knownIds: Set<string>): boolean {
  return !ids || (new Set(ids).size === ids.length && ids.every((id) => knownIds.has(id)));
}

function isAscending(courtNumbers: number[]): boolean {
  return courtNumbers.every((court, index) => court > (courtNumbers[index - 1] ?? 0));
}

function isRoundConsistent(round: Round, teamSize: number, knownIds: Set<string>): boolean {
  return (
    areDistinctKnownIds(listRoundPlayerIds(round), knownIds) &&
    areDistinctKnownIds(round.requestedRestIds, knownIds) &&
    areDistinctKnownIds(round.fixedPairs?.flat(), knownIds) &&
    areDistinctKnownIds(round.swappedIds, knownIds) &&
    isAscending(round.matches.map((match) => match.court)) &&
    round.matches.every(
      ({ sideA, sideB }) => sideA.length === teamSize && sideB.length === teamSize,
    )
  );
}

/** Returns the path of the first inconsistent field, or `null` for a consistent session. */
export function findInconsistentPath(session: Session): (string | number)[] | null {
  const { mode, players, rounds } = session;
  const knownIds = new Set(players.map((player) => player.id));
  const hasValidGenders = players.every(({ gender }) => (gender !== null) === (mode === "mixed"));
  if (knownIds.size !== players.length || !hasValidGenders) {
    return ["players"];
  }
  if (!isAscending(session.courtNumbers)) {
    return ["courtNumbers"];
  }
  if (!areDistinctKnownIds(session.requestedRestIds, knownIds)) {
    return ["requestedRestIds"];
  }
  if (!areDistinctKnownIds(session.fixedPairs?.flat(), knownIds)) {
    return ["fixedPairs"];
  }
  const roundIndex = rounds.findIndex(
    (round, index) =>
      round.number !== index + 1 || !isRoundConsistent(round, getTeamSize(mode), knownIds),
  );
  return roundIndex === -1 ? null : ["rounds", roundIndex];
}
