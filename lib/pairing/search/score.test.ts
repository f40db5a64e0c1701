import { applyRounds, buildRequest } from "@/test/pairingRequests";

import type { FixedPair } from "../types";
import { createSlotScorer, POINT, scoreLayout } from "./score";
import { createSearchSpace } from "./searchSpace";

const SAME_TEAM = "0 1 vs 4 5";
const SAME_OPPONENTS = "0 4 vs 2 5";
const UNRELATED = "4 5 vs 6 7";
const SHARED_COURT = 1 / 64;

/** The points for players 0 and 1 against 2 and 3, after `pastRounds`. */
function scoreAfterRounds(pastRounds: string[], fixedPairs: FixedPair[] = []) {
  const request = applyRounds(buildRequest({ playerCount: 8, fixedPairs }), ...pastRounds);
  return scoreLayout(createSlotScorer(request, createSearchSpace(request)), [0, 1, 2, 3]) / POINT;
}

test("scores 0 for players who have never met", () => {
  expect(scoreAfterRounds([])).toBe(0);
});

test("adds 10 for each earlier partnership", () => {
  expect(scoreAfterRounds([SAME_TEAM, SAME_TEAM, UNRELATED])).toBe(20 + SHARED_COURT);
});

test("adds 20 more for a team from the previous round", () => {
  expect(scoreAfterRounds([SAME_TEAM])).toBe(30 + SHARED_COURT);
});

test("adds 3 for each earlier match between two opponents", () => {
  expect(scoreAfterRounds([SAME_OPPONENTS, SAME_OPPONENTS, UNRELATED])).toBe(6 + SHARED_COURT);
});

test("adds 50 more for opponents from the previous round", () => {
  expect(scoreAfterRounds([SAME_OPPONENTS])).toBe(53 + SHARED_COURT);
});

test.each([
  ["opponents who have been partners", "0 2 vs 4 5"],
  ["partners who have been opponents", "0 4 vs 1 5"],
])("adds 1/64 for %s", (_description, pastRound) => {
  expect(scoreAfterRounds([pastRound])).toBe(SHARED_COURT);
});

test("adds 1000 for each member of a fixed pair who has another partner", () => {
  expect(scoreAfterRounds([], [[0, 2]])).toBe(2000);
});

test("adds nothing for the earlier partnerships of a fixed pair", () => {
  expect(scoreAfterRounds([SAME_OPPONENTS, SAME_TEAM], [[0, 1]])).toBe(3 + SHARED_COURT);
});
