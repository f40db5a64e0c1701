import * as fc from "fast-check";

import { MODES, type Mode } from "@/lib/pairing/types";
import type { Round, Session } from "@/lib/session/schema";
import { findSetupError, resolveSetup } from "@/lib/session/setup";
import { parseState, serializeState } from "@/services/storedState";
import { createReduxStore, type ReduxStore } from "@/slices/reduxStore";
import { addSession } from "@/slices/sessionSlice";

import { createSeededDependencies, getActiveSession } from "./seededReduxStore";
import {
  dispatchSessionAction,
  sessionActionArbitrary,
  type SessionAction,
} from "./sessionActions";
import { SessionDriver, type SessionOptions } from "./SessionDriver";

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 60 };

interface Step extends SessionAction {
  isFollowedByRestart: boolean;
}

/** The session before and after one action. */
export interface Transition {
  type: SessionAction["type"];
  previousSession: Session;
  session: Session;
}

/** A round and the session just after that round was generated or regenerated. */
export interface GeneratedRound extends Transition {
  round: Round;
}

export function createSetupArbitrary(modes: readonly Mode[] = MODES) {
  return fc
    .record({
      mode: fc.constantFrom(...modes),
      courtCount: fc.integer({ min: 1, max: 8 }),
      // Small groups reach partner resets and player shortages within a few rounds.
      playerCount: fc.oneof(fc.integer({ min: 2, max: 8 }), fc.integer({ min: 2, max: 40 })),
      seed: fc.integer(),
    })
    .filter((setup) => findSetupError(resolveSetup(setup)) === null);
}

export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc
    .tuple(sessionActionArbitrary, fc.nat(7))
    .map(([action, roll]) => ({ ...action, isFollowedByRestart: roll === 7 })),
  { minLength: 10, maxLength: 40, size: "max" },
);

function restartReduxStore(reduxStore: ReduxStore, seed: number): ReduxStore {
  const result = parseState(serializeState(reduxStore.getState().session));
  if (result.status !== "valid") {
    throw new Error(`the stored state must be valid, received ${JSON.stringify(result)}`);
  }
  const restartedReduxStore = createReduxStore(createSeededDependencies(seed));
  restartedReduxStore.dispatch(addSession(result.state.activeSession!));
  return restartedReduxStore;
}

export function collectTransitions(setup: SessionOptions, steps: Step[]): Transition[] {
  let { reduxStore } = new SessionDriver(setup);
  return steps.map((step, stepIndex) => {
    const previousSession = getActiveSession(reduxStore);
    dispatchSessionAction(reduxStore, step);
    const session = getActiveSession(reduxStore);
    if (step.isFollowedByRestart) {
      reduxStore = restartReduxStore(reduxStore, stepIndex);
    }
    return { type: step.type, previousSession, session };
  });
}

/** Runs `assertTransition` on every action that changes a random session. */
export function assertForAllTransitions(
  assertTransition: (transition: Transition) => void,
  modes?: Mode[],
) {
  fc.assert(
    fc.property(createSetupArbitrary(modes), stepsArbitrary, (setup, steps) => {
      collectTransitions(setup, steps)
        .filter(({ previousSession, session }) => session !== previousSession)
        .forEach(assertTransition);
    }),
    PROPERTY_OPTIONS,
  );
}

/** Runs `assertRound` on every generated or regenerated round of random sessions. */
export function assertForAllRounds(
  assertRound: (generated: GeneratedRound) => void,
  modes?: Mode[],
) {
  assertForAllTransitions((transition) => {
    if (transition.type === "generate" || transition.type === "regenerate") {
      assertRound({ ...transition, round: transition.session.rounds.at(-1)! });
    }
  }, modes);
}
