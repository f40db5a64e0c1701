import * as fc from "fast-check";
import set from "lodash/set";

import { resolveSetup } from "@/lib/session/setup";
import type { ReduxStore } from "@/slices/reduxStore";
import { deleteSavedSession, reopenLastSession } from "@/slices/sessionSlice";
import { listSessions } from "@/slices/sessionState";
import { endSession, startSession } from "@/slices/sessionThunks";
import { createSetupArbitrary, PROPERTY_OPTIONS } from "@/test/arbitraries";
import { flushPromises, listBackups, loadStoredValue } from "@/test/seededReduxStore";
import { dispatchSessionAction, sessionActionArbitrary } from "@/test/sessionActions";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { serializeState } from "./storedState";

/** A write timeout and a retry delay. */
const RECOVERY_TIME_MS = 8000;

const stepArbitrary = fc.record({
  sessionAction: sessionActionArbitrary,
  lifecycleAction: fc.option(fc.constantFrom("save", "discard", "reopen", "delete"), { freq: 2 }),
  setup: createSetupArbitrary(),
  /** `delayed` settles after all steps, and `hung` never does. */
  writeBehaviour: fc.constantFrom("ok", "ok", "failing", "delayed", "hung"),
  elapsedMs: fc.constantFrom(0, 1000, 6000),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function dispatchStep(reduxStore: ReduxStore, { sessionAction, lifecycleAction, setup }: Step) {
  const { dispatch, getState } = reduxStore;
  const { activeSession, savedSessions } = getState().session;
  if (!activeSession) {
    dispatch(
      lifecycleAction === "reopen" ? reopenLastSession() : startSession(resolveSetup(setup)),
    );
  } else if (lifecycleAction === "delete" && savedSessions.length > 0) {
    dispatch(deleteSavedSession(savedSessions[0].id));
  } else if (["save", "discard"].includes(lifecycleAction) && activeSession.rounds.length > 1) {
    dispatch(endSession(lifecycleAction));
  } else {
    dispatchSessionAction(reduxStore, sessionAction);
  }
}

async function runSteps(steps: Step[]) {
  jest.clearAllTimers();
  const context = await loadStoredValue(serializeSessions([]));
  const { store, reduxStore } = context;
  const delayedWrites: (() => void)[] = [];
  for (const step of steps) {
    store.writeError = step.writeBehaviour === "failing" ? new Error("disk full") : null;
    if (step.writeBehaviour === "hung") {
      store.pauseNextOperation();
    } else if (step.writeBehaviour === "delayed") {
      delayedWrites.push(store.pauseNextOperation());
    }
    dispatchStep(reduxStore, step);
    await jest.advanceTimersByTimeAsync(step.elapsedMs);
  }
  return {
    ...context,
    delayedWrites,
    expectedValue: serializeState(reduxStore.getState().session),
  };
}

test("restarts with the latest state once writes work again", async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { store, delayedWrites, expectedValue } = await runSteps(steps);
      store.writeError = null;
      await jest.advanceTimersByTimeAsync(2 * RECOVERY_TIME_MS);
      delayedWrites.forEach((resumeWrite) => resumeWrite());
      await jest.advanceTimersByTimeAsync(RECOVERY_TIME_MS);

      const { reduxStore } = await loadStoredValue(store.value!);

      expect(JSON.parse(serializeState(reduxStore.getState().session))).toEqual(
        JSON.parse(expectedValue),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("has saved the latest state or reported a failure 5 seconds after a change", async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { store, reduxStore, expectedValue } = await runSteps(steps);

      await jest.advanceTimersByTimeAsync(5000);
      await flushPromises();

      expect({
        isSaved: store.value === expectedValue,
        writeStatus: reduxStore.getState().storage.writeStatus,
      }).not.toEqual({ isSaved: false, writeStatus: "ok" });
    }),
    PROPERTY_OPTIONS,
  );
});

test("keeps exactly the undamaged sessions", async () => {
  const sessions = createTypicalHistory(6);
  const damageArbitrary = fc.record({
    sessionIndex: fc.nat(sessions.length - 1),
    path: fc.constantFrom(
      "",
      ".mode",
      ".status",
      ".courtNumbers",
      ".players[3].id",
      ".rounds[4].number",
      ".rounds[0].matches[1].sideB[0]",
      ".rounds[9].fixedPairs",
    ),
    value: fc.constantFrom(null, "text", -1, true, {}),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(damageArbitrary, { minLength: 1, maxLength: 4 }), async (damages) => {
      const value = JSON.parse(serializeSessions(sessions));
      for (const damage of damages) {
        set(value, `sessions[${damage.sessionIndex}]${damage.path}`, structuredClone(damage.value));
      }
      const expectedSessions = sessions.filter((_session, index) =>
        damages.every((damage) => damage.sessionIndex !== index),
      );

      const context = await loadStoredValue(JSON.stringify(value));

      expect(listSessions(context.reduxStore.getState().session)).toEqual(expectedSessions);
      expect(listBackups(context)).toEqual([JSON.stringify(value)]);
    }),
    PROPERTY_OPTIONS,
  );
});
