import type { CaseReducer, PayloadAction } from "@reduxjs/toolkit";

import type { Person, Session } from "@/lib/session/schema";

/** Everything that is stored. */
export interface SessionState {
  activeSession: Session | null;
  /** In the order in which they were saved. */
  savedSessions: Session[];
  /** Least recently used first. */
  regulars: Person[];
}

export const EMPTY_SESSION_STATE: SessionState = {
  activeSession: null,
  savedSessions: [],
  regulars: [],
};

export function listSessions({
  activeSession,
  savedSessions,
}: Omit<SessionState, "regulars">): Session[] {
  return activeSession ? [...savedSessions, activeSession] : savedSessions;
}

/** Every reducer that edits a session is created here, so none can edit a saved one. */
export function createSessionReducer<Payload>(
  editSession: (session: Session, payload: Payload, state: SessionState) => void,
): CaseReducer<SessionState, PayloadAction<Payload>> {
  return (state, { payload }) => {
    if (state.activeSession) {
      editSession(state.activeSession, payload, state);
    }
  };
}
