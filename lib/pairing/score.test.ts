import { createPairHistory, recordMatchups } from "./pairHistory";
import { createCostTable, scoreCourt } from "./score";
import type { Matchup } from "./types";

const SAME_TEAM = { sideA: [0, 1], sideB: [4, 5] };
const SAME_OPPONENTS = { sideA: [0, 4], sideB: [2, 5] };
const UNRELATED = { sideA: [4, 5], sideB: [6, 7] };

/** Scores players 0 and 1 against 2 and 3, after one round for each of `pastMatchups`. */
function scoreAfterRounds(...pastMatchups: Matchup[]) {
  const history = createPairHistory(8);
  pastMatchups.forEach((matchup) => recordMatchups(history, [matchup]));
  return scoreCourt(createCostTable(history, 2), [0, 1, 2, 3], 0);
}

test("scores 0 for players who have never met", () => {
  expect(scoreAfterRounds()).toBe(0);
});

test("adds 10 for each earlier partnership", () => {
  expect(scoreAfterRounds(SAME_TEAM, SAME_TEAM)).toBe(20);
});

test("adds 3 for each earlier match between two opponents", () => {
  expect(scoreAfterRounds(SAME_OPPONENTS, SAME_OPPONENTS, UNRELATED)).toBe(6);
});

test("adds 50 more for opponents from the previous round", () => {
  expect(scoreAfterRounds(SAME_OPPONENTS)).toBe(53);
});
