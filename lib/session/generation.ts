// Decides whether a round can be generated or regenerated, and builds the engine's request.
import xor from "lodash/xor";

import { MAX_ROUND_COUNT } from "@/constants/limits";
import { hasAlternativeLineup } from "@/lib/pairing/generateRound";
import type { PairingRequest } from "@/lib/pairing/types";

import { deriveCounters } from "./counters";
import { getCourtUsage } from "./courtUsage";
import { convertRoundsToLineups } from "./lineups";
import { filterActivePlayers } from "./players";
import { hasResult, listRoundPlayerIds } from "./rounds";
import type { Round, Session } from "./schema";

export type GenerateBlocker = "tooFewPlayers" | "roundLimit";
export type RegenerateBlocker = "hasResult" | "tooFewPlayers" | "noAlternative";

function canFillCourt(session: Session): boolean {
  return getCourtUsage(session).courtsInUse > 0;
}

export function hasRosterChanged(session: Session, round: Round): boolean {
  const activeIds = filterActivePlayers(session.players).map((player) => player.id);
  return xor(activeIds, listRoundPlayerIds(round)).length > 0;
}

/** The two players of a single singles match have no other layout. */
function canRearrangePlayers(session: Session, round: Round): boolean {
  return session.mode !== "singles" || round.matches.length > 1;
}

export function createNextRoundRequest(session: Session): PairingRequest {
  const { players, pairHistory } = deriveCounters(session);
  return {
    mode: session.mode,
    courtNumbers: session.courtNumbers,
    players: filterActivePlayers(players),
    pairHistory,
    fixedPairs: [],
    forcedRestingIndexes: [],
    excludedMatchups: [],
  };
}

export function createRegenerateRequest(session: Session, currentRound: Round): PairingRequest {
  const [lineup] = convertRoundsToLineups(session.players, [currentRound]);
  const keepsRestingPlayers =
    !hasRosterChanged(session, currentRound) && canRearrangePlayers(session, currentRound);
  return {
    ...createNextRoundRequest({ ...session, rounds: session.rounds.slice(0, -1) }),
    excludedMatchups: [lineup.matchups],
    forcedRestingIndexes: keepsRestingPlayers ? lineup.restingIndexes : [],
  };
}

export function findGenerateBlocker(session: Session): GenerateBlocker | null {
  if (session.rounds.length >= MAX_ROUND_COUNT) {
    return "roundLimit";
  }
  return canFillCourt(session) ? null : "tooFewPlayers";
}

export function findRegenerateBlocker(
  session: Session,
  currentRound: Round,
): RegenerateBlocker | null {
  if (hasResult(currentRound)) {
    return "hasResult";
  }
  if (!canFillCourt(session)) {
    return "tooFewPlayers";
  }
  const hasAlternative =
    canRearrangePlayers(session, currentRound) ||
    hasRosterChanged(session, currentRound) ||
    hasAlternativeLineup(createRegenerateRequest(session, currentRound));
  return hasAlternative ? null : "noAlternative";
}
