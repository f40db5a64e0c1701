// Generates the next round of a session with the pairing engine.
import { MAX_ROUND_COUNT } from "@/constants/limits";
import { generateRound } from "@/lib/pairing/generateRound";
import type { RandomSource } from "@/lib/pairing/random";
import type { PairingRequest } from "@/lib/pairing/types";

import { applyNextRoster, deriveCounters } from "./counters";
import { getCourtUsage } from "./courtUsage";
import { convertFixedPairs, convertLineupToRound, createIndexLookup } from "./lineups";
import { filterActivePlayers } from "./players";
import { getNextRoundSettings } from "./roundSettings";
import type { Round, Session } from "./schema";

export type GenerateBlocker = "tooFewPlayers" | "roundLimit";

export function findGenerateBlocker(session: Session): GenerateBlocker | null {
  if (session.rounds.length >= MAX_ROUND_COUNT) {
    return "roundLimit";
  }
  return getCourtUsage(session).usedCourtCount > 0 ? null : "tooFewPlayers";
}

export function createNextRoundRequest(session: Session): PairingRequest {
  const { mode, courtNumbers } = session;
  const { players, pairHistory } = deriveCounters(session);
  const settings = getNextRoundSettings(session);
  const getIndex = createIndexLookup(players);
  const fixedPairs = convertFixedPairs(settings.fixedPairs, getIndex);
  const roster = filterActivePlayers(players);
  applyNextRoster(mode, roster, fixedPairs, pairHistory);
  return {
    mode,
    courtNumbers,
    players: roster,
    pairHistory,
    fixedPairs,
    forcedRestingIndexes: settings.requestedRestIds.map(getIndex),
    excludedMatchups: [],
  };
}

/** @throws RangeError if the players cannot fill one court. */
export function createNextRound(
  session: Session,
  random: RandomSource,
  createdAt: string,
  request: PairingRequest = createNextRoundRequest(session),
): Round {
  const lineup = generateRound(request, random);
  if (lineup === null) {
    throw new Error("generateRound returned null with empty excludedMatchups");
  }
  return convertLineupToRound(session, lineup, createdAt);
}
