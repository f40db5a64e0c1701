import countBy from "lodash/countBy";
import intersection from "lodash/intersection";
import times from "lodash/times";

import { deriveCounters } from "@/lib/session/counters";
import { createNextRoundRequest } from "@/lib/session/generation";
import { buildSession } from "@/test/buildSession";
import { SessionDriver } from "@/test/SessionDriver";
import {
  getRestDifference,
  listActiveRestCounts,
  listMatchKeys,
  listTeamKeys,
} from "@/test/sessionQueries";

import { generateRound } from "./generateRound";
import { createRandomSource } from "./random";

describe.each([1, 2, 3, 4, 5])("with seed %i", (seed) => {
  test("rests each of 5 singles players on 2 courts once in 5 rounds", () => {
    const { session } = new SessionDriver({
      mode: "singles",
      courtCount: 2,
      playerCount: 5,
      seed,
    }).generateRounds(5);

    expect(listActiveRestCounts(session)).toEqual([1, 1, 1, 1, 1]);
  });

  test("completes a round robin of 6 singles players in 5 rounds", () => {
    const { session } = new SessionDriver({ mode: "singles", courtCount: 3, seed }).generateRounds(
      5,
    );

    expect(new Set(session.rounds.flatMap(listMatchKeys)).size).toBe(15);
  });

  test("gives 6 doubles players on 1 court no consecutive rest in 12 rounds", () => {
    const { rounds } = new SessionDriver({ playerCount: 6, seed }).generateRounds(12).session;

    const consecutiveRestIds = rounds
      .slice(1)
      .flatMap((round, index) => intersection(round.restingIds, rounds[index].restingIds));

    expect(consecutiveRestIds).toEqual([]);
  });

  test("keeps rest even as 17 players become 18 and then 16", () => {
    const driver = new SessionDriver({ courtCount: 4, playerCount: 17, seed });
    const measureNextRound = () => getRestDifference(driver.generateRounds(1).session);

    const restDifferences = times(6, measureNextRound);
    driver.addPlayer();
    restDifferences.push(...times(8, measureNextRound));
    driver.markPlayersLeft("p2", "p9");
    restDifferences.push(...times(4, measureNextRound));

    expect(Math.max(...restDifferences)).toBe(1);
  });

  test("repeats no team of 8 doubles players across the partner reset", () => {
    const { session } = new SessionDriver({ courtCount: 2, seed }).generateRounds(8);

    expect(deriveCounters(session).partnerCycleIndexes.slice(6)).toEqual([0, 1]);
    expect(intersection(listTeamKeys(session.rounds[6]), listTeamKeys(session.rounds[7]))).toEqual(
      [],
    );
  });

  test.each([
    { playerCount: 5, roundCount: 5, pairCount: 10 },
    { playerCount: 8, roundCount: 7, pairCount: 28 },
  ])(
    "makes every pair of $playerCount players partners once and opponents twice",
    ({ playerCount, roundCount, pairCount }) => {
      const { session } = new SessionDriver({ courtCount: 2, playerCount, seed }).generateRounds(
        roundCount,
      );

      const { opponentCount } = deriveCounters(session).pairHistory;

      expect(new Set(session.rounds.flatMap(listTeamKeys)).size).toBe(pairCount);
      expect(opponentCount.flatMap((row, index) => row.slice(0, index))).toEqual(
        times(pairCount, () => 2),
      );
    },
  );

  test("plays all 16 partnerships of 4 men and 4 women in 4 rounds", () => {
    const { session } = new SessionDriver({ mode: "mixed", courtCount: 2, seed }).generateRounds(4);

    expect(new Set(session.rounds.flatMap(listTeamKeys)).size).toBe(16);
  });

  test("rotates the extra rest through the larger gender", () => {
    const driver = new SessionDriver({ mode: "mixed", courtCount: 2, seed }).addPlayer("M");

    const restingIds = driver.generateRounds(5).session.rounds.flatMap((round) => round.restingIds);

    expect(countBy(restingIds)).toEqual({ p1: 1, p2: 1, p3: 1, p4: 1, p9: 1 });
  });
});

test("throws when the players cannot fill a court", () => {
  const request = createNextRoundRequest(buildSession({ leftIds: ["p4"] }));

  expect(() => generateRound(request, createRandomSource(1))).toThrow(
    'players must fill at least one court in mode "doubles", received 3',
  );
});
