import { addPlayer, addSession } from "@/slices/sessionSlice";
import { requestWriteRetry } from "@/slices/storageSlice";
import { buildFullSizeSession, buildSession } from "@/test/buildSession";
import { flushPromises, getActiveSession, loadStoredValue } from "@/test/seededReduxStore";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { serializeState } from "./storedState";

const STORED_VALUE = serializeSessions([buildSession()]);
const ADD_PLAYER = addPlayer({ gender: null });

test("calls save during the dispatch of a change, and not at launch", async () => {
  const { reduxStore, store } = await loadStoredValue(STORED_VALUE);

  reduxStore.dispatch(ADD_PLAYER);

  expect(store.saveCallCount).toBe(1);
});

describe("a write that has not settled", () => {
  async function startPausedWrite() {
    const context = await loadStoredValue(STORED_VALUE);
    const resumeWrite = context.store.pauseNextOperation();
    [ADD_PLAYER, ADD_PLAYER, ADD_PLAYER].forEach((action) => context.reduxStore.dispatch(action));
    const expectedValue = serializeState(context.reduxStore.getState().session);
    return { ...context, resumeWrite, expectedValue };
  }

  test("is the only write in flight for 5 seconds", async () => {
    const { store } = await startPausedWrite();

    await jest.advanceTimersByTimeAsync(4999);

    expect(store.saveCallCount).toBe(1);
  });

  test("is followed by one write of the latest state", async () => {
    const { store, resumeWrite, expectedValue } = await startPausedWrite();

    resumeWrite();
    await flushPromises();

    expect(store).toMatchObject({ saveCallCount: 2, value: expectedValue });
  });

  test("is reported as failed after 5 seconds", async () => {
    const { reduxStore } = await startPausedWrite();

    await jest.advanceTimersByTimeAsync(5000);

    expect(reduxStore.getState().storage.writeStatus).toBe("failed");
  });

  test("does not block the retry", async () => {
    const { store, expectedValue } = await startPausedWrite();

    await jest.advanceTimersByTimeAsync(8000);

    expect(store.value).toBe(expectedValue);
  });

  test("is overwritten again when it settles after the retry", async () => {
    const { store, resumeWrite, expectedValue } = await startPausedWrite();
    await jest.advanceTimersByTimeAsync(8000);

    resumeWrite();
    await flushPromises();

    expect(store.value).toBe(expectedValue);
  });
});

describe("a failed write", () => {
  const writeError = new Error("disk full");

  async function failWrite() {
    const context = await loadStoredValue(STORED_VALUE);
    context.store.writeError = writeError;
    context.reduxStore.dispatch(ADD_PLAYER);
    await flushPromises();
    context.store.writeError = null;
    return context;
  }

  test("keeps the change in memory", async () => {
    const { reduxStore } = await failWrite();

    expect(getActiveSession(reduxStore).players).toHaveLength(5);
  });

  test("is logged with its cause", async () => {
    const { loggedErrors } = await failWrite();

    expect(loggedErrors).toEqual([{ message: "Store.save failed", cause: writeError }]);
  });

  test.each([ADD_PLAYER, requestWriteRetry()])("is retried on $type", async (action) => {
    const { reduxStore, store } = await failWrite();

    reduxStore.dispatch(action);
    await flushPromises();

    expect(store.value).toBe(serializeState(reduxStore.getState().session));
  });

  test("is retried after 3 seconds", async () => {
    const { reduxStore, store } = await failWrite();

    await jest.advanceTimersByTimeAsync(3000);

    expect(store.value).toBe(serializeState(reduxStore.getState().session));
  });

  test("is not retried after a retry succeeds", async () => {
    const { store } = await failWrite();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.saveCallCount).toBe(2);
  });
});

test("keeps the stored value when the state exceeds the size limit", async () => {
  const storedValue = serializeSessions(createTypicalHistory(370));
  const { reduxStore, store, loggedErrors } = await loadStoredValue(storedValue);

  reduxStore.dispatch(addSession(buildFullSizeSession(200)));
  await flushPromises();

  expect(String(loggedErrors[0].cause)).toContain("must be at most 2000000 bytes");
  expect(store.value).toBe(storedValue);
});
