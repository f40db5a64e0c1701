import { buildSession } from "@/test/buildSession";
import { SessionDriver } from "@/test/SessionDriver";
import { listMatchKeys } from "@/test/sessionQueries";

import { findGenerateBlocker, findRegenerateBlocker } from "./generation";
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
});

describe("Generate", () => {
  test("is blocked with fewer than two of either gender", () => {
    const session = buildSession({ mode: "mixed", playerCount: 6, leftIds: ["p5", "p6"] });

    expect(findGenerateBlocker(session)).toBe("tooFewPlayers");
  });

  test("stops at 200 rounds", () => {
    const { session } = new SessionDriver({ mode: "singles" }).generateRounds(201);

    expect(session.rounds).toHaveLength(200);
  });
});
