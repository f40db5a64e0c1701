import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Session } from "@/lib/session/schema";

import { addNamesToRegulars, playerReducers } from "./playerReducers";
import { regularReducers } from "./regularReducers";
import { roundReducers } from "./roundReducers";
import { createSessionReducer, EMPTY_SESSION_STATE } from "./sessionState";

export const sessionSlice = createSlice({
  name: "session",
  initialState: EMPTY_SESSION_STATE,
  reducers: {
    ...playerReducers,
    ...regularReducers,
    ...roundReducers,
    addSession(state, { payload: session }: PayloadAction<Session>) {
      if (state.activeSession === null) {
        state.activeSession = session;
        addNamesToRegulars(state, session.players);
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
  removePlayer,
  renamePlayer,
  setPlayerGender,
  setPlayerStatus,
  requestRest,
  cancelRestRequest,
  setFixedPair,
  clearFixedPair,
  addRegulars,
  updateRegular,
  removeRegular,
  setCourts,
  addRound,
  replaceRound,
  addSwap,
  removeSwap,
  removeRound,
  setWinner,
} = sessionSlice.actions;
