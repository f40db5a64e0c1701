import { createRandomSource, getUuidSeed } from "@/lib/pairing/random";
import { createNextRound, findGenerateBlocker } from "@/lib/session/generation";
import { createPlayAgainSetup } from "@/lib/session/playAgain";
import { findPlayer } from "@/lib/session/players";
import { createRegeneration, findRegenerateBlocker } from "@/lib/session/regeneration";
import { hasResult } from "@/lib/session/rounds";
import type { Session } from "@/lib/session/schema";
import { createSession, type SessionSetup } from "@/lib/session/setup";
import { canRevertSwap, canSwapPlayers } from "@/lib/session/substitution";

import type { AppThunk } from "./reduxStore";
import {
  selectActiveSession,
  selectCurrentRound,
  selectLastSwap,
  selectRegulars,
} from "./selectors";
import {
  addRegulars,
  addRound,
  addSession,
  addSwap,
  completeSession,
  discardSession,
  removeSwap,
  replaceRound,
} from "./sessionSlice";
import { resetSetup } from "./setupSlice";

export type EndSessionChoice = "save" | "discard";

/** Has no effect while another session is active. */
export function startSession(setup: SessionSetup): AppThunk {
  return (dispatch, _getState, { createUuid, getCurrentTime }) => {
    dispatch(addSession(createSession(setup, createUuid(), getCurrentTime().toISOString())));
  };
}

/** Fills in Setup from `session`. Its names become regulars, as every name in Setup is. */
export function prepareToPlayAgain(session: Session): AppThunk {
  return (dispatch, getState) => {
    const setup = createPlayAgainSetup(session, selectRegulars(getState()));
    dispatch(addRegulars(setup.namedPlayers));
    dispatch(resetSetup(setup));
  };
}

export function endSession(choice: EndSessionChoice): AppThunk {
  return (dispatch, getState, { getCurrentTime }) => {
    const session = selectActiveSession(getState());
    if (session) {
      const endedAt = getCurrentTime().toISOString();
      dispatch(choice === "save" ? completeSession({ endedAt }) : discardSession(session));
    }
  };
}

/** Has no effect unless `roundNumber` is the next round, so a stale request adds no round. */
export function generateNextRound(roundNumber: number): AppThunk {
  return (dispatch, getState, { createUuid, getCurrentTime }) => {
    const session = selectActiveSession(getState());
    if (session?.rounds.length === roundNumber - 1 && findGenerateBlocker(session) === null) {
      const random = createRandomSource(getUuidSeed(createUuid()));
      dispatch(addRound(createNextRound(session, random, getCurrentTime().toISOString())));
    }
  };
}

export function regenerateRound(): AppThunk {
  return (dispatch, getState, { createUuid, getCurrentTime }) => {
    const session = selectActiveSession(getState());
    const round = selectCurrentRound(getState());
    if (session && round && !hasResult(round) && findRegenerateBlocker(session, round) === null) {
      const shownRounds = getState().roundEdits.regeneration?.shownRounds ?? [];
      const random = createRandomSource(getUuidSeed(createUuid()));
      const createdAt = getCurrentTime().toISOString();
      dispatch(replaceRound(createRegeneration(session, round, shownRounds, random, createdAt)));
    }
  };
}

/** Gives the court position of `playerId` in the current round to `otherId`, if that is valid. */
export function swapPlayers(playerId: string, otherId: string): AppThunk {
  return (dispatch, getState) => {
    const players = selectActiveSession(getState())?.players ?? [];
    const round = selectCurrentRound(getState());
    const [player, other] = [playerId, otherId].map((id) => findPlayer(players, id));
    if (round && player && other && canSwapPlayers(round, player, other)) {
      dispatch(addSwap({ playerId, otherId, roundBeforeSwap: round }));
    }
  };
}

export function undoSwap(): AppThunk {
  return (dispatch, getState) => {
    const round = selectCurrentRound(getState());
    const swap = selectLastSwap(getState());
    if (round && swap && canRevertSwap(round, swap)) {
      dispatch(removeSwap(swap));
    }
  };
}
