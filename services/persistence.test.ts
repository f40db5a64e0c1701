import { resolveSetup } from "@/lib/session/setup";
import { addPlayer, addSession, EMPTY_SESSION_STATE } from "@/slices/sessionSlice";
import { startSession } from "@/slices/sessionThunks";
import { buildFullSizeSession, buildSession } from "@/test/buildSession";
import fixture from "@/test/fixtures/schemaVersion1.json";
import {
  createSeededDependencies,
  flushPromises,
  getActiveSession,
  loadReadyStore,
} from "@/test/seededStore";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { createUnpersistedStore, eraseStoredState, loadReduxStore } from "./persistence";
import { serializeState } from "./schema";

const STORED_VALUE = serializeSessions([buildSession()]);
const ADD_PLAYER = addPlayer({ gender: null });

function createDependencies(storedValue: string) {
  const dependencies = createSeededDependencies();
  dependencies.store.value = storedValue;
  return dependencies;
}

async function loadStoredValue(storedValue: string) {
  const dependencies = createDependencies(storedValue);
  const reduxStore = await loadReadyStore(dependencies);
  await flushPromises();
  dependencies.store.saveCallCount = 0;
  return { ...dependencies, reduxStore };
}

afterEach(() => jest.useRealTimers());

describe("the schemaVersion 1 fixture", () => {
  test("opens whole", async () => {
    const { reduxStore } = await loadStoredValue(JSON.stringify(fixture));

    const { activeSessionId, sessions } = reduxStore.getState().session;

    expect({ schemaVersion: 1, activeSessionId, sessions }).toEqual(fixture);
  });

  test("is written back unchanged", async () => {
    const { store } = await loadStoredValue(JSON.stringify(fixture, null, 2));

    expect(store.value).toBe(JSON.stringify(fixture));
  });
});

describe("writing", () => {
  test("calls save during the dispatch of a change", async () => {
    const { reduxStore, store } = await loadStoredValue(STORED_VALUE);

    reduxStore.dispatch(ADD_PLAYER);

    expect(store.saveCallCount).toBe(1);
  });

  test("keeps one write in flight", async () => {
    const { reduxStore, store } = await loadStoredValue(STORED_VALUE);
    store.pauseOperations();

    reduxStore.dispatch(ADD_PLAYER);
    reduxStore.dispatch(ADD_PLAYER);
    await flushPromises();

    expect(store.saveCallCount).toBe(1);
  });

  test("writes only the latest state after a slow write", async () => {
    const { reduxStore, store } = await loadStoredValue(STORED_VALUE);
    const resumeOperations = store.pauseOperations();
    [ADD_PLAYER, ADD_PLAYER, ADD_PLAYER].forEach((action) => reduxStore.dispatch(action));

    resumeOperations();
    await flushPromises();

    expect(store.saveCallCount).toBe(2);
    expect(store.value).toBe(serializeState(reduxStore.getState().session));
  });

  test("keeps running from memory after a failed write", async () => {
    const { reduxStore, store } = await loadStoredValue(STORED_VALUE);
    store.writeError = new Error("disk full");

    reduxStore.dispatch(ADD_PLAYER);
    await flushPromises();

    expect(reduxStore.getState().storage.writeStatus).toBe("failed");
    expect(getActiveSession(reduxStore).players).toHaveLength(5);
  });

  test("includes a failed change in the next write", async () => {
    const { reduxStore, store } = await loadStoredValue(STORED_VALUE);
    store.writeError = new Error("disk full");
    reduxStore.dispatch(ADD_PLAYER);
    await flushPromises();
    store.writeError = null;

    reduxStore.dispatch(ADD_PLAYER);
    await flushPromises();

    expect(store.value).toBe(serializeState(reduxStore.getState().session));
  });

  test("keeps the stored value when the state exceeds the size limit", async () => {
    const storedValue = serializeSessions(createTypicalHistory(335));
    const { reduxStore, store } = await loadStoredValue(storedValue);
    expect(reduxStore.getState().storage.writeStatus).toBe("ok");

    reduxStore.dispatch(addSession(buildFullSizeSession(200)));
    await flushPromises();

    expect(reduxStore.getState().storage.writeStatus).toBe("failed");
    expect(store.value).toBe(storedValue);
  });

  test("writes nothing from an unpersisted store", async () => {
    const dependencies = createDependencies(STORED_VALUE);

    createUnpersistedStore(dependencies).dispatch(
      startSession(resolveSetup({ mode: "singles", courtCount: 1 })),
    );
    await flushPromises();

    expect(dependencies.store.saveCallCount).toBe(0);
  });
});

describe("reading", () => {
  test("writes nothing after a rejected read", async () => {
    const dependencies = createDependencies(STORED_VALUE);
    dependencies.store.readError = new Error("database locked");

    expect(await loadReduxStore(dependencies)).toEqual({ status: "failed", failure: "readFailed" });
    expect(dependencies.store.saveCallCount).toBe(0);
  });

  test("waits for a read that takes a minute", async () => {
    jest.useFakeTimers();
    const dependencies = createDependencies(STORED_VALUE);
    const resumeOperations = dependencies.store.pauseOperations();

    const pendingStore = loadReadyStore(dependencies);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(dependencies.store.saveCallCount).toBe(0);
    resumeOperations();

    expect(serializeState((await pendingStore).getState().session)).toBe(STORED_VALUE);
  });

  test("writes nothing over a newer schemaVersion", async () => {
    const dependencies = createDependencies('{"schemaVersion":2,"events":[]}');

    expect(await loadReduxStore(dependencies)).toEqual({
      status: "failed",
      failure: "newerVersion",
    });
    expect(dependencies.store.saveCallCount).toBe(0);
  });

  test("reports an erase that fails", async () => {
    const dependencies = createDependencies(STORED_VALUE);
    dependencies.store.writeError = new Error("read-only file system");

    expect(await eraseStoredState(dependencies)).toEqual({
      status: "failed",
      failure: "eraseFailed",
    });
  });
});

describe("a corrupt value", () => {
  const validValue = serializeSessions([
    buildSession({ rounds: [{ matches: ["P1 P2 vs P3 P4"] }] }),
  ]);

  test.each([
    ["malformed JSON", validValue.slice(0, -9)],
    ["an empty string", ""],
    ["a wrong shape", '{"schemaVersion":1,"sessions":{}}'],
    ["an unknown player in a match", validValue.replace('["p3","p4"]', '["p3","p9"]')],
    ["a player twice in a round", validValue.replace('["p3","p4"]', '["p3","p1"]')],
    ["a gap in the round numbers", validValue.replace('"number":1', '"number":2')],
    ["an activeSessionId of no session", validValue.replace('"activeSessionId":"', "$&0")],
  ])("is backed up and replaced by the empty state: %s", async (_name, corruptValue) => {
    const { store, backupStore } = await loadStoredValue(corruptValue);

    expect(backupStore.value).toBe(corruptValue);
    expect(store.value).toBe(serializeState(EMPTY_SESSION_STATE));
  });

  test("is not overwritten while the backup is pending", async () => {
    const dependencies = createDependencies("{");
    dependencies.backupStore.pauseOperations();

    void loadReduxStore(dependencies);
    await flushPromises();

    expect(dependencies.store.saveCallCount).toBe(0);
  });

  test("is not overwritten when the backup fails", async () => {
    const dependencies = createDependencies("{");
    dependencies.backupStore.writeError = new Error("disk full");

    expect(await loadReduxStore(dependencies)).toEqual({
      status: "failed",
      failure: "backupFailed",
    });
    expect(dependencies.store.saveCallCount).toBe(0);
  });
});
