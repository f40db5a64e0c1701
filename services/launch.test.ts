import { EMPTY_SESSION_STATE } from "@/slices/sessionState";
import { buildSession } from "@/test/buildSession";
import { InMemoryStore } from "@/test/InMemoryStore";
import {
  createStoredDependencies,
  flushPromises,
  listBackups,
  loadReadyReduxStore,
  loadStoredValue,
} from "@/test/seededReduxStore";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { eraseStoredState, loadReduxStore } from "./launch";
import { serializeState } from "./storedState";

const SESSION = buildSession();
const STORED_VALUE = serializeSessions([SESSION]);

test("reports a rejected read", async () => {
  const dependencies = createStoredDependencies(STORED_VALUE);
  dependencies.store.readError = new Error("database locked");

  expect(await loadReduxStore(dependencies)).toEqual({ status: "failed", failure: "readFailed" });
});

test("waits for a read that takes a minute", async () => {
  const dependencies = createStoredDependencies(STORED_VALUE);
  const resumeRead = dependencies.store.pauseNextOperation();

  const pendingReduxStore = loadReadyReduxStore(dependencies);
  await jest.advanceTimersByTimeAsync(60_000);
  resumeRead();

  expect(serializeState((await pendingReduxStore).getState().session)).toBe(STORED_VALUE);
});

test("reports a newer schemaVersion", async () => {
  const dependencies = createStoredDependencies('{"schemaVersion":3,"events":[]}');

  expect(await loadReduxStore(dependencies)).toEqual({ status: "failed", failure: "newerVersion" });
});

test("reports an erase that fails", async () => {
  const dependencies = createStoredDependencies(STORED_VALUE);
  dependencies.store.writeError = new Error("read-only file system");

  expect(await eraseStoredState(dependencies)).toEqual({
    status: "failed",
    failure: "eraseFailed",
  });
});

describe("an unreadable value", () => {
  test.each([
    ["malformed JSON", STORED_VALUE.slice(0, -9)],
    ["an empty string", ""],
    ["a wrong shape", '{"schemaVersion":1,"sessions":{}}'],
  ])("is moved to a backup: %s", async (_name, corruptValue) => {
    const context = await loadStoredValue(corruptValue);

    expect(listBackups(context)).toEqual([corruptValue]);
    expect(context.store.value).toBe(serializeState(EMPTY_SESSION_STATE));
  });

  test("does not overwrite an earlier backup", async () => {
    const context = await loadStoredValue("first");
    context.store.value = "second";

    await loadReduxStore(context);

    expect(listBackups(context)).toEqual(["first", "second"]);
  });

  test("is not overwritten while the backup is pending", async () => {
    const dependencies = createStoredDependencies("{");
    const backupStore = new InMemoryStore();
    backupStore.pauseNextOperation();

    void loadReduxStore({ ...dependencies, createBackupStore: () => backupStore });
    await flushPromises();

    expect(dependencies.store.value).toBe("{");
  });

  test("is not overwritten when the backup fails", async () => {
    const dependencies = createStoredDependencies("{");
    const backupStore = new InMemoryStore();
    backupStore.writeError = new Error("disk full");

    const result = await loadReduxStore({ ...dependencies, createBackupStore: () => backupStore });

    expect(result).toEqual({ status: "failed", failure: "backupFailed" });
    expect(dependencies.store.value).toBe("{");
  });
});

describe("200 sessions, of which one names an unknown player", () => {
  const sessions = createTypicalHistory(200);
  const parsedValue = JSON.parse(serializeSessions(sessions));
  parsedValue.sessions[7].rounds[2].matches[0].sideA[0] = "p99";
  const damagedValue = JSON.stringify(parsedValue);

  test("are replaced by the other 199", async () => {
    const { store } = await loadStoredValue(damagedValue);

    expect(store.value).toBe(serializeSessions(sessions.filter((_session, index) => index !== 7)));
  });

  test("are backed up unchanged", async () => {
    expect(listBackups(await loadStoredValue(damagedValue))).toEqual([damagedValue]);
  });

  test("log the path of the invalid round", async () => {
    const { loggedErrors } = await loadStoredValue(damagedValue);

    expect(loggedErrors[0].cause).toEqual(["sessions.7.rounds.2: inconsistent with the session"]);
  });
});

test.each([
  { activeSessionId: "unknown" },
  { activeSessionId: 7 },
  { regulars: "text" },
  { regulars: [{ label: 7 }] },
])("recovers the active session from a value with %j", async (invalidFields) => {
  const damagedValue = JSON.stringify({ ...JSON.parse(STORED_VALUE), ...invalidFields });

  const { store } = await loadStoredValue(damagedValue);

  expect(store.value).toBe(STORED_VALUE);
});
