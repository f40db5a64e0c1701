// Regenerate. In each function, `round` is the newest round of `session`.
import intersection from "lodash/intersection";
import xor from "lodash/xor";

import { generateRound, hasAlternativeLineup } from "@/lib/pairing/generateRound";
import type { RandomSource } from "@/lib/pairing/random";
import type { PairingRequest } from "@/lib/pairing/types";

import { isFixedPair } from "./fixedPairs";
import { createNextRound, createNextRoundRequest, findGenerateBlocker } from "./generation";
import { convertLineupToRound, convertRoundToLineup, createIndexLookup } from "./lineups";
import { findPlayerMatch } from "./rounds";
import { haveSettingsChanged, revertNewestRound } from "./roundSettings";
import { omitIfEmpty, type Round, type Session } from "./schema";

/** After this time the matches have probably started. */
const MAX_UNCONFIRMED_AGE_MS = 2 * 60 * 1000;

export type RegenerateBlocker = "tooFewPlayers" | "noAlternative";
/** A reason to ask for confirmation. */
export type RegenerateRisk = "hadLaterRound" | "hasSwap" | "hasStarted";

export interface Regeneration {
  round: Round;
  /** The layouts of this round shown so far, in order. */
  shownRounds: Round[];
  /** Whether every layout had been shown, so that `round` is the first of them again. */
  hasWrapped: boolean;
  /** How many more partnerships `round` repeats than the best layout shown. */
  extraRepeatCount: number;
}

function hasSwap(round: Round): boolean {
  return round.swappedIds?.some((id) => findPlayerMatch(round, id)) ?? false;
}

/** One singles match has no other layout, so there the resting players are chosen again. */
function shouldKeepRestingPlayers(session: Session, round: Round): boolean {
  const isOneSinglesMatch = session.mode === "singles" && round.matches.length === 1;
  return !isOneSinglesMatch && !haveSettingsChanged(session, round);
}

function createRegenerateRequest(session: Session, round: Round): PairingRequest {
  const request = createNextRoundRequest(revertNewestRound(session));
  return shouldKeepRestingPlayers(session, round)
    ? { ...request, forcedRestingIndexes: round.restingIds.map(createIndexLookup(session.players)) }
    : request;
}

/** The reason, other than a result, why `round` cannot be regenerated. */
export function findRegenerateBlocker(session: Session, round: Round): RegenerateBlocker | null {
  if (findGenerateBlocker(revertNewestRound(session)) !== null) {
    return "tooFewPlayers";
  }
  const hasAlternative =
    haveSettingsChanged(session, round) ||
    hasAlternativeLineup(createRegenerateRequest(session, round));
  return hasAlternative ? null : "noAlternative";
}

export function findRegenerateRisk(round: Round, currentTime: Date): RegenerateRisk | null {
  if (round.hadLaterRound) {
    return "hadLaterRound";
  }
  if (hasSwap(round)) {
    return "hasSwap";
  }
  const ageMs = currentTime.getTime() - Date.parse(round.createdAt);
  return ageMs > MAX_UNCONFIRMED_AGE_MS ? "hasStarted" : null;
}

/** Counts the teams of `round` that partnered in this partner cycle or in the previous round. */
function countRepeatedTeams(
  session: Session,
  { pairHistory }: PairingRequest,
  round: Round,
): number {
  const { partnerCount, lastPartnerRound, roundCount } = pairHistory;
  const getIndex = createIndexLookup(session.players);
  return round.matches
    .flatMap(({ sideA, sideB }) => [sideA, sideB])
    .filter((team) => team.length === 2 && !isFixedPair(round.fixedPairs, team))
    .map((team) => team.map(getIndex))
    .filter(
      ([first, second]) =>
        partnerCount[first][second] > 0 ||
        (roundCount > 0 && lastPartnerRound[first][second] === roundCount),
    ).length;
}

/** @param earlierRounds The `shownRounds` of the previous regeneration of this round. */
export function createRegeneration(
  session: Session,
  round: Round,
  earlierRounds: Round[],
  random: RandomSource,
  createdAt: string,
): Regeneration {
  const previousSession = revertNewestRound(session);
  const getIndex = createIndexLookup(session.players);
  const isKeepingRests = shouldKeepRestingPlayers(session, round);
  const shownRounds = earlierRounds.includes(round) ? earlierRounds : [...earlierRounds, round];
  const validRounds = shownRounds.filter(
    (shownRound) =>
      !haveSettingsChanged(session, shownRound) &&
      !hasSwap(shownRound) &&
      (!isKeepingRests || xor(shownRound.restingIds, round.restingIds).length === 0),
  );

  const request = createRegenerateRequest(session, round);
  const excludedMatchups = shownRounds.map(
    (shownRound) => convertRoundToLineup(shownRound, getIndex).matchups,
  );
  const lineup = generateRound({ ...request, excludedMatchups }, random);
  const selectedRound = lineup
    ? convertLineupToRound(previousSession, lineup, createdAt)
    : (validRounds[0] ?? createNextRound(previousSession, random, createdAt, request));
  // A player who came off in a swap still rests because of that swap.
  const swappedIds = isKeepingRests ? intersection(round.swappedIds, round.restingIds) : [];
  const newRound = { ...selectedRound, createdAt, swappedIds: omitIfEmpty(swappedIds) };

  const repeatCounts = [newRound, ...validRounds].map((candidate) =>
    countRepeatedTeams(session, request, candidate),
  );
  return {
    round: newRound,
    shownRounds: lineup ? [...shownRounds, newRound] : [newRound],
    hasWrapped: selectedRound === validRounds[0],
    extraRepeatCount: repeatCounts[0] - Math.min(...repeatCounts),
  };
}
