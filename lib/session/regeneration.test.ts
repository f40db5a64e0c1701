import times from "lodash/times";

import { removeRound, requestRest, setCourts, setFixedPair } from "@/slices/sessionSlice";
import { SessionDriver } from "@/test/SessionDriver";
import { listMatchKeys } from "@/test/sessionQueries";

import { findRegenerateBlocker } from "./regeneration";
import { listRoundPlayerIds } from "./rounds";

describe("Regenerate", () => {
  test("keeps the resting players", () => {
    const driver = new SessionDriver({ courtCount: 2, playerCount: 11 }).generateRounds(1);
    const expectedIds = driver.lastRound.restingIds;

    expect(driver.regenerateRound().lastRound.restingIds).toEqual(expectedIds);
  });

  test("changes the matches even when they were the only best layout", () => {
    const driver = new SessionDriver().generateRounds(3);
    const originalKeys = listMatchKeys(driver.lastRound);

    expect(listMatchKeys(driver.regenerateRound().lastRound)).not.toEqual(originalKeys);
  });

  test("changes the matches after a resting player leaves", () => {
    const driver = new SessionDriver({ playerCount: 5 }).generateRounds(5);
    const originalKeys = listMatchKeys(driver.lastRound);

    driver.markPlayersLeft(...driver.lastRound.restingIds).regenerateRound();

    expect(listMatchKeys(driver.lastRound)).not.toEqual(originalKeys);
  });

  test("changes who rests on one singles court", () => {
    const driver = new SessionDriver({ mode: "singles", playerCount: 3 }).generateRounds(1);
    const originalIds = driver.lastRound.restingIds;

    expect(driver.regenerateRound().lastRound.restingIds).not.toEqual(originalIds);
  });

  test("uses the current roster", () => {
    const driver = new SessionDriver().generateRounds(1).addPlayer().markPlayersLeft("p1");

    expect(listRoundPlayerIds(driver.regenerateRound().lastRound).sort()).toEqual([
      "p2",
      "p3",
      "p4",
      "p5",
    ]);
  });

  test("is blocked when the rest order allows only one singles match", () => {
    const { session, lastRound } = new SessionDriver({
      mode: "singles",
      playerCount: 3,
    }).generateRounds(3);

    expect(findRegenerateBlocker(session, lastRound)).toBe("noAlternative");
  });

  test("keeps the only singles match when the roster changes", () => {
    const driver = new SessionDriver({ mode: "singles", playerCount: 3 }).generateRounds(1);
    const expectedKeys = listMatchKeys(driver.lastRound);

    driver.markPlayersLeft(...driver.lastRound.restingIds).regenerateRound();

    expect(listMatchKeys(driver.lastRound)).toEqual(expectedKeys);
    expect(driver.lastRound.restingIds).toEqual([]);
  });

  test("is blocked when too few players remain", () => {
    const { session, lastRound } = new SessionDriver().generateRounds(1).markPlayersLeft("p1");

    expect(findRegenerateBlocker(session, lastRound)).toBe("tooFewPlayers");
  });

  test("gives different matches on each of 30 taps in round 4 of 8 players", () => {
    const driver = new SessionDriver({ courtCount: 2 }).generateRounds(4);

    const layouts = [driver.lastRound, ...times(30, () => driver.regenerateRound().lastRound)];

    expect(new Set(layouts.map((round) => listMatchKeys(round).join())).size).toBe(31);
  });

  test("returns to the first matches after the three layouts of four players", () => {
    const driver = new SessionDriver().generateRounds(1);
    const expectedMatches = driver.lastRound.matches;

    times(3, () => driver.regenerateRound());

    expect(driver.lastRound.matches).toEqual(expectedMatches);
  });

  test("uses changed courts", () => {
    const driver = new SessionDriver({ playerCount: 8 }).generateRounds(1);

    driver.dispatchActions(setCourts([7, 4])).regenerateRound();

    expect(driver.lastRound.matches.map((match) => match.court)).toEqual([4, 7]);
  });

  test("keeps a requested rest when the other resting players are chosen again", () => {
    const driver = new SessionDriver({ playerCount: 5 }).generateRounds(1);
    const [restingId] = driver.lastRound.restingIds;
    driver.dispatchActions(requestRest(restingId)).generateRounds(1);

    driver.addPlayer().regenerateRound();

    expect(driver.lastRound.restingIds).toContain(restingId);
  });

  test("is blocked when a fixed pair leaves one layout", () => {
    const { session, lastRound } = new SessionDriver()
      .dispatchActions(setFixedPair(["p1", "p2"]))
      .generateRounds(1);

    expect(findRegenerateBlocker(session, lastRound)).toBe("noAlternative");
  });

  test("does not exclude the layouts of a removed round", () => {
    const driver = new SessionDriver().generateRounds(1).regenerateRound().regenerateRound();
    driver.dispatchActions(removeRound(1)).generateRounds(1);

    driver.regenerateRound();

    expect(driver.reduxStore.getState().roundEdits.regeneration?.shownRounds).toHaveLength(2);
  });
});
