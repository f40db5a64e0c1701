import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { hasCapacityForNewSession } from "@/lib/session/capacity";
import { deriveCounters } from "@/lib/session/counters";
import type { Person, Round, Session } from "@/lib/session/schema";
import { resolveSetup } from "@/lib/session/setup";
import { deriveStats } from "@/lib/session/stats";
import type { SwapRecord } from "@/lib/session/substitution";

import type { RootState } from "./reduxStore";
import { listSessions } from "./sessionState";

export function selectActiveSession(state: RootState): Session | null {
  return state.session.activeSession;
}

export function selectCurrentRound(state: RootState): Round | undefined {
  return selectActiveSession(state)?.rounds.at(-1);
}

export function selectHasActiveSession(state: RootState): boolean {
  return state.session.activeSession !== null;
}

export function selectSessionById(state: RootState, sessionId: string): Session | undefined {
  return listSessions(state.session).find((session) => session.id === sessionId);
}

/** Newest first. */
export const selectSavedSessions = createSelector(
  [(state: RootState) => state.session.savedSessions],
  (sessions) => [...sessions].reverse(),
);

export function selectLastSavedSession(state: RootState): Session | undefined {
  return state.session.savedSessions.at(-1);
}

export function selectRegulars(state: RootState): Person[] {
  return state.session.regulars;
}

export const selectSetup = createSelector([(state: RootState) => state.setup], resolveSetup);

export function selectLastSwap(state: RootState): SwapRecord | undefined {
  return state.roundEdits.swaps.at(-1);
}

/** Serialises every session, so it must not depend on the regulars, which change during Setup. */
export const selectHasStorageCapacity = createSelector(
  [selectActiveSession, selectSavedSessions],
  (activeSession, savedSessions) =>
    hasCapacityForNewSession(listSessions({ activeSession, savedSessions })),
);

export function selectIsSavingDisabled(state: RootState): boolean {
  return state.storage.writeStatus === "disabled";
}

// These take a session, so components work alike for the active session and a saved one.

/** Home, which stays mounted, shows a saved session while another is open. */
const MEMOIZE_OPTIONS = { maxSize: 3 };

export const selectCounters = lruMemoize(deriveCounters, MEMOIZE_OPTIONS);

export const selectStats = lruMemoize(
  (session: Session) => deriveStats(session, selectCounters(session)),
  MEMOIZE_OPTIONS,
);
