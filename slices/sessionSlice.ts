import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Session } from "@/lib/session/schema";

import { playerReducers } from "./playerReducers";
import { roundReducers } from "./roundReducers";
import { createSessionReducer, EMPTY_SESSION_STATE } from "./sessionState";

export const sessionSlice = createSlice({
  name: "session",
  initialState: EMPTY_SESSION_STATE,
  reducers: {
    ...playerReducers,
    ...roundReducers,
    addSession(state, { payload: session }: PayloadAction<Session>) {
      if (state.activeSession === null) {
        state.activeSession = session;
      }
    },
    completeSession: createSessionReducer<{ endedAt: string }>((session, { endedAt }, state) => {
      state.savedSessions.push({ ...session, status: "completed", endedAt });
      state.activeSession = null;
    }),
    /** The payload is the active session, which `discardSlice` keeps for Undo. */
    discardSession(state, _action: PayloadAction<Session>) {
      state.activeSession = null;
    },
    reopenLastSession(state) {
      const session = state.activeSession === null && state.savedSessions.pop();
      if (session) {
        state.activeSession = { ...session, status: "active", endedAt: null };
      }
    },
    deleteSavedSession(state, { payload: sessionId }: PayloadAction<string>) {
      state.savedSessions = state.savedSessions.filter((session) => session.id !== sessionId);
    },
  },
});

export const {
  addSession,
  completeSession,
  discardSession,
  reopenLastSession,
  deleteSavedSession,
  addPlayer,
  setPlayerStatus,
  addRound,
  replaceRound,
  removeRound,
  setWinner,
} = sessionSlice.actions;
