import { buildSession } from "@/test/buildSession";
import { SessionDriver } from "@/test/SessionDriver";

import { deriveCounters } from "./counters";
import { createNextRoundRequest } from "./generation";
import type { Session } from "./schema";
import { applySwap } from "./substitution";

/** The counters from which the next round is generated. */
function getPlayerCounters(session: Session, playerId: string) {
  const { players } = createNextRoundRequest(session);
  return players.find(({ index }) => session.players[index].id === playerId);
}

function getResetCount(session: Session) {
  return createNextRoundRequest(session).pairHistory.partnerResetCount;
}

describe("late arrival", () => {
  test("starts at the rounded mean rest count", () => {
    // 5 players have 3 rests between them: a mean of 0.6.
    const { session } = new SessionDriver({ playerCount: 5 }).generateRounds(3).addPlayer();

    expect(getPlayerCounters(session, "p6")).toMatchObject({
      played: 0,
      rested: 1,
      restedOffset: 1,
    });
  });

  test("uses the mean of the same gender in Mixed Doubles", () => {
    const driver = new SessionDriver({ mode: "mixed" }).addPlayer("M").generateRounds(6);

    const { session } = driver.addPlayer("M").addPlayer("F");

    expect(getPlayerCounters(session, "p6")?.rested).toBe(2);
    expect(getPlayerCounters(session, "p7")?.rested).toBe(0);
  });

  test("takes the offset from the rounds before a regenerated first round", () => {
    const driver = new SessionDriver({ playerCount: 5 }).generateRounds(3).addPlayer();

    const { session } = driver.regenerateRound();

    expect(getPlayerCounters(session, "p6")).toMatchObject({ restedOffset: 0, lastActiveRound: 3 });
  });
});

describe("rejoin", () => {
  test("raises the rest count to the mean after missed rounds", () => {
    const driver = new SessionDriver().generateRounds(1).addPlayer().addPlayer();

    const { session } = driver.markPlayersLeft("p1").generateRounds(10).rejoinPlayer("p1");

    expect(getPlayerCounters(session, "p1")).toMatchObject({
      rested: 2,
      restedOffset: 2,
    });
  });

  test("keeps a rest count that is above the mean", () => {
    const session = buildSession({
      playerCount: 5,
      rounds: [{ matches: ["P1 P2 vs P3 P4"], resting: "P5" }, { matches: ["P1 P3 vs P2 P4"] }],
    });

    expect(getPlayerCounters(session, "p5")).toMatchObject({
      rested: 1,
      restedOffset: 0,
      restStreak: 0,
    });
  });
});

describe("partner reset", () => {
  test("clears the partner counts once every pair has partnered", () => {
    const { pairHistory } = deriveCounters(new SessionDriver().generateRounds(3).session);

    expect(pairHistory.partnerResetCount).toBe(1);
    expect(new Set(pairHistory.partnerCount.flat())).toEqual(new Set([0]));
  });

  test("keeps the opponent counts", () => {
    const { pairHistory } = deriveCounters(new SessionDriver().generateRounds(3).session);

    expect(pairHistory.opponentCount[0]).toEqual([0, 2, 2, 2]);
  });

  test("never happens in Singles", () => {
    expect(getResetCount(new SessionDriver({ mode: "singles" }).generateRounds(3).session)).toBe(0);
  });

  test("counts only man-woman pairs in Mixed Doubles", () => {
    expect(getResetCount(new SessionDriver({ mode: "mixed" }).generateRounds(2).session)).toBe(1);
  });

  test("does not happen while the pairs of an arrival are unplayed", () => {
    const driver = new SessionDriver({ mode: "mixed" }).generateRounds(1).addPlayer("F");

    expect(getResetCount(driver.generateRounds(1).session)).toBe(0);
  });

  test("happens when a departure completes the set", () => {
    const session = buildSession({
      mode: "mixed",
      playerCount: 6,
      rounds: [
        { matches: ["P1 P4 vs P2 P5"], resting: "P3 P6" },
        { matches: ["P1 P5 vs P2 P4"], resting: "P3 P6" },
      ],
      leftIds: ["p3", "p6"],
    });

    expect(getResetCount(session)).toBe(1);
  });

  test("ignores the teams that hold a member of a fixed pair", () => {
    const session = buildSession({
      playerCount: 5,
      fixedPairLabels: [["P1", "P2"]],
      rounds: [
        { matches: ["P1 P2 vs P3 P4"], resting: "P5" },
        { matches: ["P1 P2 vs P3 P5"], resting: "P4" },
        { matches: ["P1 P2 vs P4 P5"], resting: "P3" },
      ],
    });

    expect(getResetCount(session)).toBe(1);
  });

  test("stays before a round into which a swap brings a late arrival", () => {
    const session = buildSession({
      mode: "mixed",
      playerCount: 6,
      rounds: [
        { matches: ["P1 P4 vs P2 P5"], resting: "P6" },
        { matches: ["P1 P5 vs P2 P4"], resting: "P6" },
        { matches: ["P1 P4 vs P2 P5"] },
      ],
    });

    session.rounds[2] = applySwap(session.rounds[2], session.players[0], session.players[2]);

    expect(deriveCounters(session).partnerCycleIndexes).toEqual([0, 0, 1]);
  });
});
