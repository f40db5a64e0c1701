import * as fc from "fast-check";

import { resolveSetup } from "@/lib/session/setup";
import { selectActiveSession } from "@/slices/selectors";
import {
  addPlayer,
  deleteSavedSession,
  EMPTY_SESSION_STATE,
  removeRound,
  setPlayerStatus,
  setWinner,
} from "@/slices/sessionSlice";
import {
  endSession,
  generateNextRound,
  regenerateRound,
  startSession,
} from "@/slices/sessionThunks";
import type { ReduxStore } from "@/store";
import { createSetupArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { createSeededDependencies, flushPromises, loadReadyStore } from "@/test/seededStore";

const ACTION_NAMES = [
  "generate",
  "win",
  "regenerate",
  "remove",
  "arrive",
  "leave",
  "rejoin",
  "end",
  "delete",
] as const;

const stepArbitrary = fc.record({
  actionName: fc.oneof(fc.constantFrom("generate", "win"), fc.constantFrom(...ACTION_NAMES)),
  /** Selects the player, round, side or session to which the action applies. */
  targetIndex: fc.nat(1000),
  setup: createSetupArbitrary(),
  isWriteFailing: fc.constantFrom(false, false, true),
  isFollowedByRestart: fc.constantFrom(false, false, true),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function dispatchStep(
  { dispatch, getState }: ReduxStore,
  { actionName, targetIndex, setup }: Step,
) {
  const session = selectActiveSession(getState());
  if (!session) {
    return dispatch(startSession(resolveSetup(setup)));
  }
  const selectTarget = <Item>(items: Item[]) => items[targetIndex % items.length];
  const roundNumber = selectTarget(session.rounds)?.number ?? 1;
  const actionByName = {
    generate: generateNextRound(session.rounds.length + 1),
    win: setWinner({
      sessionId: session.id,
      roundNumber,
      court: 1,
      winner: selectTarget(["A", "B", null]),
    }),
    regenerate: regenerateRound(),
    remove: removeRound(session.rounds.length),
    arrive: addPlayer({ gender: selectTarget(session.players).gender }),
    leave: setPlayerStatus({ id: selectTarget(session.players).id, status: "left" }),
    rejoin: setPlayerStatus({ id: selectTarget(session.players).id, status: "active" }),
    end: endSession(selectTarget(["save", "discard"])),
    delete: deleteSavedSession(selectTarget(getState().session.sessions).id),
  };
  return dispatch(actionByName[actionName]);
}

function getPersistedFields(reduxStore: ReduxStore) {
  const { activeSessionId, sessions } = reduxStore.getState().session;
  return { activeSessionId, sessions };
}

test("restarts with the state of the last successful save, which always validates", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
      const dependencies = createSeededDependencies();
      let reduxStore = await loadReadyStore(dependencies);
      let expectedState = EMPTY_SESSION_STATE;

      for (const step of steps) {
        await flushPromises();
        const previousSessions = reduxStore.getState().session.sessions;
        dependencies.store.writeError = step.isWriteFailing ? new Error("disk full") : null;
        dispatchStep(reduxStore, step);
        await flushPromises();
        if (!step.isWriteFailing && reduxStore.getState().session.sessions !== previousSessions) {
          expectedState = getPersistedFields(reduxStore);
        }
        if (step.isFollowedByRestart) {
          reduxStore = await loadReadyStore(dependencies);
          expect(dependencies.backupStore.value).toBeNull();
          expect(getPersistedFields(reduxStore)).toEqual(expectedState);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});
