import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";

import { findPlayer } from "@/lib/session/players";
import type { Regeneration } from "@/lib/session/regeneration";
import { findRound, hasResult } from "@/lib/session/rounds";
import { revertNewestRound } from "@/lib/session/roundSettings";
import { sessionSchema, type Round, type Session, type Side } from "@/lib/session/schema";
import { applySwap, revertSwap, type SwapRecord } from "@/lib/session/substitution";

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
  setCourts: createSessionReducer<number[]>((session, courtNumbers) => {
    const result = sessionSchema.shape.courtNumbers.safeParse(sortBy(uniq(courtNumbers)));
    if (result.success) {
      session.courtNumbers = result.data;
    }
  }),
  addRound: createSessionReducer<Round>((session, round) => {
    if (round.number === session.rounds.length + 1) {
      session.rounds.push(round);
      session.requestedRestIds = undefined;
    }
  }),
  replaceRound: createSessionReducer<Regeneration>((session, { round }) => {
    if (canDiscardRound(session, round.number)) {
      session.rounds[round.number - 1] = round;
      session.requestedRestIds = undefined;
    }
  }),
  /** Dispatched by `swapPlayers`, which validates the swap. */
  addSwap: createSessionReducer<SwapRecord>((session, { playerId, otherId, roundBeforeSwap }) => {
    const [player, other] = [playerId, otherId].map((id) => findPlayer(session.players, id));
    if (player && other) {
      session.rounds[roundBeforeSwap.number - 1] = applySwap(roundBeforeSwap, player, other);
    }
  }),
  /** Dispatched by `undoSwap`, which checks that the swap can be reverted. */
  removeSwap: createSessionReducer<SwapRecord>((session, swap) => {
    const roundIndex = swap.roundBeforeSwap.number - 1;
    session.rounds[roundIndex] = revertSwap(session.rounds[roundIndex], swap);
  }),
  removeRound: createSessionReducer<number>((session, roundNumber) => {
    if (!canDiscardRound(session, roundNumber)) {
      return;
    }
    session.requestedRestIds = revertNewestRound(session).requestedRestIds;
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
