import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { MAX_PLAYER_COUNT } from "@/constants/limits";
import type { Gender } from "@/lib/pairing/types";
import { createPlayer } from "@/lib/session/players";
import { findRound, hasResult } from "@/lib/session/rounds";
import type { Player, Round, Session, Side } from "@/lib/session/schema";

export interface SessionState {
  activeSessionId: string | null;
  /** Oldest first. The active session, if any, is the last. */
  sessions: Session[];
}

export interface WinnerChange {
  sessionId: string;
  roundNumber: number;
  court: number;
  winner: Side | null;
}

export const EMPTY_SESSION_STATE: SessionState = { activeSessionId: null, sessions: [] };

/** Every reducer that edits a session gets it here, so none can edit a completed session. */
export function findActiveSession(state: SessionState): Session | undefined {
  return state.activeSessionId === null ? undefined : state.sessions.at(-1);
}

/** Only the newest round, while it has no result, can be replaced or removed. */
function canDiscardRound(session: Session, roundNumber: number): boolean {
  const lastRound = session.rounds.at(-1);
  return lastRound?.number === roundNumber && !hasResult(lastRound);
}

export const sessionSlice = createSlice({
  name: "session",
  initialState: EMPTY_SESSION_STATE,
  reducers: {
    addSession(state, { payload: session }: PayloadAction<Session>) {
      if (state.activeSessionId === null) {
        state.sessions.push(session);
        state.activeSessionId = session.id;
      }
    },
    completeSession(state, { payload }: PayloadAction<{ endedAt: string }>) {
      const session = findActiveSession(state);
      if (session) {
        session.status = "completed";
        session.endedAt = payload.endedAt;
        state.activeSessionId = null;
      }
    },
    discardSession(state) {
      if (findActiveSession(state)) {
        state.sessions.pop();
        state.activeSessionId = null;
      }
    },
    deleteSavedSession(state, { payload: sessionId }: PayloadAction<string>) {
      if (sessionId !== state.activeSessionId) {
        state.sessions = state.sessions.filter((session) => session.id !== sessionId);
      }
    },
    addPlayer(state, { payload }: PayloadAction<{ gender: Gender | null }>) {
      const session = findActiveSession(state);
      const isGenderValid = (session?.mode === "mixed") === (payload.gender !== null);
      if (session && isGenderValid && session.players.length < MAX_PLAYER_COUNT) {
        session.players.push(createPlayer(session.players.length, payload.gender));
      }
    },
    setPlayerStatus(state, { payload }: PayloadAction<Pick<Player, "id" | "status">>) {
      const player = findActiveSession(state)?.players.find(({ id }) => id === payload.id);
      if (player) {
        player.status = payload.status;
      }
    },
    addRound(state, { payload: round }: PayloadAction<Round>) {
      const session = findActiveSession(state);
      if (session && round.number === session.rounds.length + 1) {
        session.rounds.push(round);
      }
    },
    replaceRound(state, { payload: round }: PayloadAction<Round>) {
      const session = findActiveSession(state);
      if (session && canDiscardRound(session, round.number)) {
        session.rounds[round.number - 1] = round;
      }
    },
    removeRound(state, { payload: roundNumber }: PayloadAction<number>) {
      const session = findActiveSession(state);
      if (session && canDiscardRound(session, roundNumber)) {
        session.rounds.pop();
      }
    },
    setWinner(state, { payload }: PayloadAction<WinnerChange>) {
      const session = findActiveSession(state);
      if (session?.id !== payload.sessionId) {
        return;
      }
      const round = findRound(session, payload.roundNumber);
      const match = round?.matches.find(({ court }) => court === payload.court);
      if (match) {
        match.winner = payload.winner;
      }
    },
  },
});

export const {
  addSession,
  completeSession,
  discardSession,
  deleteSavedSession,
  addPlayer,
  setPlayerStatus,
  addRound,
  replaceRound,
  removeRound,
  setWinner,
} = sessionSlice.actions;
