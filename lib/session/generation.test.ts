import times from "lodash/times";

import { removeRound, requestRest } from "@/slices/sessionSlice";
import { buildSession } from "@/test/buildSession";
import { SessionDriver } from "@/test/SessionDriver";
import { listMatchKeys } from "@/test/sessionQueries";

import { findGenerateBlocker } from "./generation";

test("is blocked with fewer than two of either gender", () => {
  const session = buildSession({ mode: "mixed", playerCount: 6, leftIds: ["p5", "p6"] });

  expect(findGenerateBlocker(session)).toBe("tooFewPlayers");
});

test("stops at 200 rounds", () => {
  const { session } = new SessionDriver({ mode: "singles" }).generateRounds(201);

  expect(session.rounds).toHaveLength(200);
});

test("uses a new seed for each generation", () => {
  const driver = new SessionDriver({ courtCount: 4 });

  const layouts = times(
    5,
    () => driver.dispatchActions(removeRound(1)).generateRounds(1).lastRound,
  );

  expect(new Set(layouts.map((round) => listMatchKeys(round).join())).size).toBe(5);
});

test("restores a rest request when its round is removed", () => {
  const driver = new SessionDriver({ playerCount: 5 }).dispatchActions(requestRest("p2"));

  driver.generateRounds(1).dispatchActions(removeRound(1));

  expect(driver.session.requestedRestIds).toEqual(["p2"]);
});

test("drops the rest request of a player who leaves", () => {
  const driver = new SessionDriver({ playerCount: 6 }).dispatchActions(
    requestRest("p2"),
    requestRest("p3"),
  );

  driver.markPlayersLeft("p2").generateRounds(1);

  expect(driver.lastRound.requestedRestIds).toEqual(["p3"]);
});
