import { findRound, hasResult } from "@/lib/session/rounds";
import type { Round, Session, Side } from "@/lib/session/schema";

import { createSessionReducer } from "./sessionState";

interface WinnerChange {
  sessionId: string;
  roundNumber: number;
  court: number;
  winner: Side | null;
}

/** Only the newest round, while it has no result, can be replaced or removed. */
function canDiscardRound(session: Session, roundNumber: number): boolean {
  const lastRound = session.rounds.at(-1);
  return lastRound?.number === roundNumber && !hasResult(lastRound);
}

export const roundReducers = {
  addRound: createSessionReducer<Round>((session, round) => {
    if (round.number === session.rounds.length + 1) {
      session.rounds.push(round);
    }
  }),
  replaceRound: createSessionReducer<Round>((session, round) => {
    if (canDiscardRound(session, round.number)) {
      session.rounds[round.number - 1] = round;
    }
  }),
  removeRound: createSessionReducer<number>((session, roundNumber) => {
    if (!canDiscardRound(session, roundNumber)) {
      return;
    }
    session.rounds.pop();
    const previousRound = session.rounds.at(-1);
    if (previousRound) {
      previousRound.hadLaterRound = true;
    }
  }),
  setWinner: createSessionReducer<WinnerChange>((session, change) => {
    const round = findRound(session, change.roundNumber);
    const match = round?.matches.find(({ court }) => court === change.court);
    if (match && session.id === change.sessionId) {
      match.winner = change.winner;
    }
  }),
};
