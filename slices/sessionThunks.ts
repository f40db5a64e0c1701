import { generateRound } from "@/lib/pairing/generateRound";
import { createRandomSource, getUuidSeed } from "@/lib/pairing/random";
import type { PairingRequest } from "@/lib/pairing/types";
import {
  createNextRoundRequest,
  createRegenerateRequest,
  findGenerateBlocker,
  findRegenerateBlocker,
} from "@/lib/session/generation";
import { convertLineupToRound } from "@/lib/session/lineups";
import type { Round, Session } from "@/lib/session/schema";
import { createSession, type SessionSetup } from "@/lib/session/setup";

import type { AppThunk, ThunkDependencies } from "./reduxStore";
import { selectActiveSession } from "./selectors";
import {
  addRound,
  addSession,
  completeSession,
  discardSession,
  replaceRound,
} from "./sessionSlice";

export type EndSessionChoice = "save" | "discard";

function createRound(
  session: Session,
  request: PairingRequest,
  roundNumber: number,
  { createUuid, getCurrentTime }: ThunkDependencies,
): Round {
  const random = createRandomSource(getUuidSeed(createUuid()));
  const lineup =
    generateRound(request, random) ?? generateRound({ ...request, excludedMatchups: [] }, random);
  if (lineup === null) {
    throw new Error("generateRound returned null with empty excludedMatchups");
  }
  return convertLineupToRound(session.players, lineup, roundNumber, getCurrentTime().toISOString());
}

/** Has no effect while another session is active. */
export function startSession(setup: SessionSetup): AppThunk {
  return (dispatch, _getState, { createUuid, getCurrentTime }) => {
    dispatch(addSession(createSession(setup, createUuid(), getCurrentTime().toISOString())));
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

/** Has no effect unless `roundNumber` is the next round, so a repeated tap adds one round. */
export function generateNextRound(roundNumber: number): AppThunk {
  return (dispatch, getState, dependencies) => {
    const session = selectActiveSession(getState());
    if (session && findGenerateBlocker(session) === null) {
      const request = createNextRoundRequest(session);
      dispatch(addRound(createRound(session, request, roundNumber, dependencies)));
    }
  };
}

export function regenerateRound(): AppThunk {
  return (dispatch, getState, dependencies) => {
    const session = selectActiveSession(getState());
    const round = session?.rounds.at(-1);
    if (session && round && findRegenerateBlocker(session, round) === null) {
      const request = createRegenerateRequest(session, round);
      dispatch(replaceRound(createRound(session, request, round.number, dependencies)));
    }
  };
}
