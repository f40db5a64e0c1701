import range from "lodash/range";
import times from "lodash/times";

import { listSessions } from "@/slices/sessionState";
import { endSession } from "@/slices/sessionThunks";
import version1Value from "@/test/fixtures/schemaVersion1.json";
import version1ModesValue from "@/test/fixtures/schemaVersion1Modes.json";
import version2Value from "@/test/fixtures/schemaVersion2.json";
import { flushPromises, loadStoredValue } from "@/test/seededReduxStore";

import { serializeState } from "./storedState";

const VERSION_1_MAX_BYTES = 1_800_000;

/** Prepends copies of `session` until the value is at the size limit of `schemaVersion` 1. */
function fillToSizeLimit(session: (typeof version1Value.sessions)[number]) {
  const freeBytes = VERSION_1_MAX_BYTES - JSON.stringify(version1Value).length;
  const copies = times(Math.floor(freeBytes / (JSON.stringify(session).length + 1)), (index) => ({
    ...session,
    id: String(index).padStart(session.id.length, "0"),
  }));
  return { ...version1Value, sessions: [...copies, ...version1Value.sessions] };
}

describe.each([
  ["the first fixture", version1Value],
  ["the second fixture", version1ModesValue],
  // A session with 8 courts and no round grows by the largest fraction in the migration.
  [
    "a value at the size limit",
    fillToSizeLimit({ ...version1Value.sessions[0], courts: 8, rounds: [] }),
  ],
])("schemaVersion 1, %s", (_name, value) => {
  const storedValue = JSON.stringify(value);

  test("loads every field of every session", async () => {
    const expectedSessions = value.sessions.map(({ courts, ...session }) => ({
      ...session,
      courtNumbers: range(1, courts + 1),
    }));

    const { reduxStore } = await loadStoredValue(storedValue);

    expect(listSessions(reduxStore.getState().session)).toEqual(expectedSessions);
  });

  test("is not rewritten at launch", async () => {
    const { store } = await loadStoredValue(storedValue);

    expect(store.value).toBe(storedValue);
  });

  test("is saved as schemaVersion 2 with the next change", async () => {
    const { reduxStore, store } = await loadStoredValue(storedValue);

    reduxStore.dispatch(endSession("save"));
    await flushPromises();

    const { schemaVersion, sessions } = JSON.parse(store.value!);
    expect([schemaVersion, sessions.length]).toEqual([2, value.sessions.length]);
  });
});

test("loads and serialises every field of the schemaVersion 2 fixture", async () => {
  const { reduxStore } = await loadStoredValue(JSON.stringify(version2Value));

  expect(JSON.parse(serializeState(reduxStore.getState().session))).toEqual(version2Value);
});
