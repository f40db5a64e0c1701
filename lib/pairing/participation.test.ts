import { applyRounds, buildRequest } from "@/test/pairingRequests";

import { recordAbsence } from "./participation";

const COURT_1 = "0 vs 1, 2 vs 3";
const COURT_2 = "2 vs 3, 1 vs 0";
const REST = "4 vs 1, 2 vs 3";

/** Returns the state of player 0. */
function getPlayerAfter(...rounds: string[]) {
  return applyRounds(buildRequest({ mode: "singles", playerCount: 5, courtCount: 2 }), ...rounds)
    .players[0];
}

test("counts the rests since the latest game", () => {
  expect(getPlayerAfter(REST, COURT_1, REST, REST).restStreak).toBe(2);
});

test("counts the games since the latest rest", () => {
  expect(getPlayerAfter(COURT_1, REST, COURT_1, COURT_2).playStreak).toBe(2);
});

test("restarts the court streak on another court", () => {
  expect(getPlayerAfter(COURT_1, COURT_2, COURT_2)).toMatchObject({ lastCourt: 2, courtStreak: 2 });
});

test("restarts the court streak after a rest", () => {
  expect(getPlayerAfter(COURT_1, REST, COURT_1).courtStreak).toBe(1);
});

test.each([
  ["a game", [REST, COURT_1]],
  ["a rest", [COURT_1, REST]],
])("clears the streaks but not the totals for an absence after %s", (_description, rounds) => {
  const player = getPlayerAfter(...rounds);

  recordAbsence(player);

  expect(player).toMatchObject({
    played: 1,
    rested: 1,
    restStreak: 0,
    playStreak: 0,
    courtStreak: 0,
    hasRestedSinceArrival: false,
  });
});
