import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { deriveCounters } from "@/lib/session/counters";
import type { Session } from "@/lib/session/schema";
import { deriveStats } from "@/lib/session/stats";
import type { RootState } from "@/store";

import { findActiveSession } from "./sessionSlice";
import type { StorageState } from "./storageSlice";

export function selectSessions(state: RootState): Session[] {
  return state.session.sessions;
}

export function selectActiveSession(state: RootState): Session | undefined {
  return findActiveSession(state.session);
}

export function selectSessionById(state: RootState, sessionId: string): Session | undefined {
  return selectSessions(state).find((session) => session.id === sessionId);
}

/** Newest first. */
export const selectSavedSessions = createSelector([selectSessions], (sessions) =>
  sessions.filter((session) => session.status === "completed").reverse(),
);

export function selectStorageState(state: RootState): StorageState {
  return state.storage;
}

// These take a session, so components work alike for the active session and a saved one.

export const selectCounters = lruMemoize(deriveCounters);

export const selectStats = lruMemoize((session: Session) =>
  deriveStats(session, selectCounters(session)),
);
