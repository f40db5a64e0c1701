import { MAX_ROUND_COUNT, MAX_SESSION_BYTES } from "@/constants/limits";
import { buildFullSizeSession } from "@/test/buildSession";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { getByteLength, hasCapacityForNewSession } from "./storageLimit";

test("reserves enough bytes for the largest session", () => {
  const storedValue = serializeSessions([buildFullSizeSession(MAX_ROUND_COUNT)]);

  expect(getByteLength(storedValue)).toBeLessThanOrEqual(MAX_SESSION_BYTES);
});

test("allows a new session after 300 saved sessions of 16 players and 10 rounds", () => {
  expect(hasCapacityForNewSession(createTypicalHistory(300))).toBe(true);
});

test("refuses a new session when the largest one would not fit", () => {
  expect(hasCapacityForNewSession(createTypicalHistory(335))).toBe(false);
});
