import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { deriveCounters } from "@/lib/session/counters";
import type { Session } from "@/lib/session/schema";
import { deriveStats } from "@/lib/session/stats";
import { hasCapacityForNewSession } from "@/services/storageLimit";
import type { RootState } from "@/store";

import { findActiveSession } from "./sessionSlice";
import type { WriteStatus } from "./storageSlice";

export type StorageProblem = Exclude<WriteStatus, "ok"> | "corrupt";

export function selectSessions(state: RootState): Session[] {
  return state.session.sessions;
}

export function selectActiveSession(state: RootState): Session | undefined {
  return findActiveSession(state.session);
}

export function selectHasActiveSession(state: RootState): boolean {
  return state.session.activeSessionId !== null;
}

export function selectSessionById(state: RootState, sessionId: string): Session | undefined {
  return selectSessions(state).find((session) => session.id === sessionId);
}

/** Newest first. */
export const selectSavedSessions = createSelector([selectSessions], (sessions) =>
  sessions.filter((session) => session.status === "completed").reverse(),
);

export const selectHasStorageCapacity = createSelector([selectSessions], hasCapacityForNewSession);

/** The problem to show. Unsaved changes take precedence over an earlier corruption. */
export function selectStorageProblem({ storage }: RootState): StorageProblem | null {
  if (storage.writeStatus !== "ok") {
    return storage.writeStatus;
  }
  return storage.isCorruptionNoticeVisible ? "corrupt" : null;
}

// These take a session, so components work alike for the active session and a saved one.

export const selectCounters = lruMemoize(deriveCounters);

export const selectStats = lruMemoize((session: Session) =>
  deriveStats(session, selectCounters(session)),
);
