import countBy from "lodash/countBy";
import intersection from "lodash/intersection";
import times from "lodash/times";

import {
  buildRequest,
  createTeamKey,
  generateLineup,
  generateLineups,
  listTeams,
} from "@/test/pairingRequests";
import { SessionDriver } from "@/test/SessionDriver";
import { getRestDifference, listMatchKeys } from "@/test/sessionQueries";

import { createRandomSource } from "./random";
import type { Lineup } from "./types";

function listTeamKeys({ matchups }: Lineup) {
  return listTeams(matchups).map(createTeamKey);
}

function listOpponentKeys({ matchups }: Lineup) {
  return matchups.flatMap(({ sideA, sideB }) =>
    sideA.flatMap((indexA) => sideB.map((indexB) => createTeamKey([indexA, indexB]))),
  );
}

function listRestingIndexes(lineups: Lineup[]) {
  return lineups.flatMap((lineup) => lineup.restingIndexes).sort();
}

describe.each([1, 2, 3, 4, 5])("with seed %i", (seed) => {
  test("rests each of 5 singles players on 2 courts once in 5 rounds", () => {
    const request = buildRequest({ mode: "singles", playerCount: 5, courtCount: 2 });

    expect(listRestingIndexes(generateLineups(request, 5, seed))).toEqual([0, 1, 2, 3, 4]);
  });

  test("completes a round robin of 6 singles players in 5 rounds", () => {
    const request = buildRequest({ mode: "singles", playerCount: 6, courtCount: 3 });

    expect(new Set(generateLineups(request, 5, seed).flatMap(listOpponentKeys)).size).toBe(15);
  });

  test("rests 4 different players of 6 in every two consecutive rounds", () => {
    const lineups = generateLineups(buildRequest({ playerCount: 6 }), 12, seed);

    const restingCounts = times(
      11,
      (index) => new Set(listRestingIndexes(lineups.slice(index, index + 2))).size,
    );

    expect(restingCounts).toEqual(times(11, () => 4));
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

  test("gives 8 players different teams before and after the partner reset", () => {
    const lineups = generateLineups(buildRequest({ playerCount: 8, courtCount: 2 }), 8, seed);

    expect(new Set(lineups.slice(6).flatMap(listTeamKeys)).size).toBe(8);
  });

  describe.each([
    { playerCount: 5, roundCount: 5, pairCount: 10 },
    { playerCount: 8, roundCount: 7, pairCount: 28 },
  ])(
    "$playerCount doubles players in $roundCount rounds",
    ({ playerCount, roundCount, pairCount }) => {
      const request = buildRequest({ playerCount, courtCount: 2 });

      test("makes every pair partners once", () => {
        const teamKeys = generateLineups(request, roundCount, seed).flatMap(listTeamKeys);

        expect(Object.values(countBy(teamKeys))).toEqual(times(pairCount, () => 1));
      });

      test("makes every pair opponents twice", () => {
        const opponentKeys = generateLineups(request, roundCount, seed).flatMap(listOpponentKeys);

        expect(Object.values(countBy(opponentKeys))).toEqual(times(pairCount, () => 2));
      });
    },
  );

  test("plays all 16 partnerships of 4 men and 4 women in 4 rounds", () => {
    const request = buildRequest({ mode: "mixed", playerCount: 8, courtCount: 2 });

    expect(new Set(generateLineups(request, 4, seed).flatMap(listTeamKeys)).size).toBe(16);
  });

  test("rotates the extra rest through the larger gender", () => {
    const request = buildRequest({ mode: "mixed", playerCount: 9, courtCount: 2 });

    expect(listRestingIndexes(generateLineups(request, 5, seed))).toEqual([0, 2, 4, 6, 8]);
  });

  test("does not rest the same group of 20 players together in each rotation", () => {
    const lineups = generateLineups(buildRequest({ playerCount: 20, courtCount: 4 }), 10, seed);

    const sharedCounts = times(
      5,
      (index) =>
        intersection(lineups[index].restingIndexes, lineups[index + 5].restingIndexes).length,
    );

    expect(Math.min(...sharedCounts)).toBeLessThan(4);
  });
});

test("can rest any player in round 1", () => {
  const lineups = times(40, (seed) =>
    generateLineup(buildRequest({ playerCount: 5 }), createRandomSource(seed)),
  );

  expect(new Set(listRestingIndexes(lineups)).size).toBe(5);
});

test("gives each session its own first round", () => {
  const rounds = times(
    5,
    (seed) => new SessionDriver({ courtCount: 4, seed }).generateRounds(1).lastRound,
  );

  expect(new Set(rounds.map((round) => listMatchKeys(round).join())).size).toBe(5);
});

test("uses the lowest of the available court numbers", () => {
  const { matchups } = generateLineup(buildRequest({ playerCount: 9, courtNumbers: [3, 7, 20] }));

  expect(matchups.map((matchup) => matchup.court)).toEqual([3, 7]);
});

test("uses one court fewer when a forced rest leaves too few players for it", () => {
  const request = buildRequest({ playerCount: 8, courtCount: 2, forcedRestingIndexes: [3] });

  expect(generateLineup(request).matchups).toHaveLength(1);
});

test("throws when the players cannot fill a court", () => {
  expect(() => generateLineup(buildRequest({ playerCount: 3 }))).toThrow(
    'players must fill at least one court in mode "doubles", received 3',
  );
});
