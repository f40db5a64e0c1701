import chunk from "lodash/chunk";
import range from "lodash/range";
import times from "lodash/times";

import {
  MAX_NAME_LENGTH,
  MAX_REGULAR_COUNT,
  MAX_REGULARS_BYTES,
  MAX_ROUND_COUNT,
  MAX_SESSION_BYTES,
} from "@/constants/limits";
import { buildFullSizeSession, markCompleted } from "@/test/buildSession";
import { createTypicalHistory, serializeSessions } from "@/test/storedValues";

import { getByteLength, hasCapacityForNewSession } from "./capacity";
import type { Session } from "./schema";

/** Each code point takes 4 bytes in UTF-8. */
const LARGEST_NAME = "𠮷".repeat(MAX_NAME_LENGTH);

function setLabels(session: Session, label: string): Session {
  return { ...session, players: session.players.map((player) => ({ ...player, label })) };
}

function buildLargestSession(): Session {
  const session = setLabels(markCompleted(buildFullSizeSession(MAX_ROUND_COUNT)), LARGEST_NAME);
  const playerIds = session.players.map((player) => player.id);
  const fixedPairs = chunk(playerIds, 2);
  return {
    ...session,
    courtNumbers: range(11, 19),
    requestedRestIds: playerIds,
    fixedPairs,
    rounds: session.rounds.map((round) => ({
      ...round,
      matches: round.matches.map((match) => ({ ...match, id: `${match.id}0`, court: 20 })),
      requestedRestIds: round.restingIds,
      fixedPairs,
      swappedIds: playerIds,
      joinedBySwapIds: round.restingIds,
      hadLaterRound: true,
    })),
  };
}

test("reserves enough bytes for the largest session", () => {
  const storedValue = serializeSessions([buildLargestSession()]);

  expect(getByteLength(storedValue)).toBeLessThanOrEqual(MAX_SESSION_BYTES);
});

test("reserves enough bytes for the largest list of regulars", () => {
  const regulars = times(MAX_REGULAR_COUNT, () => ({ label: LARGEST_NAME, gender: null }));

  expect(getByteLength(JSON.stringify(regulars))).toBeLessThanOrEqual(MAX_REGULARS_BYTES);
});

test("allows a new session after 250 sessions of 10 rounds and 16 names of 40 letters", () => {
  const sessions = createTypicalHistory(250).map((session) => setLabels(session, "n".repeat(40)));

  expect(hasCapacityForNewSession(sessions)).toBe(true);
});

test("allows a new session after 300 sessions of 10 rounds and 16 unnamed players", () => {
  expect(hasCapacityForNewSession(createTypicalHistory(300))).toBe(true);
});

test("refuses a new session when the largest one would not fit", () => {
  expect(hasCapacityForNewSession(createTypicalHistory(335))).toBe(false);
});
