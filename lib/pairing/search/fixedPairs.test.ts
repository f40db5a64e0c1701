import times from "lodash/times";

import {
  applyRounds,
  buildFixedPairs,
  buildRequest,
  createMatchupsKey,
  createTeamKey,
  generateLineup,
  generateLineups,
  listTeams,
} from "@/test/pairingRequests";

import { createRandomSource } from "../random";
import type { PairingRequest } from "../types";
import { getMatchups } from "./layout";
import { createRandomLayout } from "./randomLayouts";
import { createSearchSpace } from "./searchSpace";

function generateWithSeeds(request: PairingRequest) {
  return times(5, (seed) => generateLineup(request, createRandomSource(seed)));
}

describe.each(["doubles", "mixed"] as const)("in %s", (mode) => {
  const fixedPairs = buildFixedPairs(20);

  test("makes a team of each fixed pair in a random layout", () => {
    const space = createSearchSpace(
      buildRequest({ mode, playerCount: 32, courtCount: 8, fixedPairs: buildFixedPairs(16) }),
    );

    const teams = listTeams(getMatchups(space, createRandomLayout(space, createRandomSource(1))));

    expect(new Set(teams.map(createTeamKey))).toEqual(
      new Set(buildFixedPairs(16).map(createTeamKey)),
    );
  });

  test.each([3, 8])("rests each of 20 fixed pairs together on %i courts", (courtCount) => {
    const lineups = generateLineups(
      buildRequest({ mode, playerCount: 40, courtCount, fixedPairs }),
      10,
      1,
    );

    const teams = lineups.flatMap((lineup) => listTeams(lineup.matchups));

    expect(new Set(teams.map(createTeamKey))).toEqual(new Set(fixedPairs.map(createTeamKey)));
  });

  test("repeats no matchup of 20 fixed pairs in 15 rounds", () => {
    const lineups = generateLineups(
      buildRequest({ mode, playerCount: 40, courtCount: 8, fixedPairs }),
      15,
      1,
    );

    const matchups = lineups.flatMap((lineup) => lineup.matchups);

    expect(new Set(matchups.map((matchup) => createMatchupsKey([matchup]))).size).toBe(120);
  });

  test("rests one fixed pair among 14 players together", () => {
    const request = buildRequest({ mode, playerCount: 14, courtCount: 3, fixedPairs: [[0, 1]] });

    const restingGroups = generateLineups(request, 14, 1).map((lineup) => lineup.restingIndexes);

    expect(restingGroups.filter((indexes) => indexes.includes(0))).toEqual(times(2, () => [0, 1]));
  });
});

test("rests a tied member when the other member has a forced rest", () => {
  const request = buildRequest({
    playerCount: 10,
    courtCount: 2,
    fixedPairs: [[0, 1]],
    forcedRestingIndexes: [1],
  });

  expect(generateWithSeeds(request).map((lineup) => lineup.restingIndexes)).toEqual(
    times(5, () => [0, 1]),
  );
});

test("plays a tied member when the other member must play", () => {
  const request = applyRounds(buildRequest({ playerCount: 7 }), "1 2 vs 3 4");

  const lineups = generateWithSeeds({ ...request, fixedPairs: [[0, 1]] });

  expect(lineups.map(({ matchups }) => createMatchupsKey(matchups))).toEqual(
    times(5, () => "0 1 vs 5 6"),
  );
});

test("rests one member alone when the selection order requires it", () => {
  const request = applyRounds(buildRequest({ playerCount: 8 }), "1 2 vs 3 4");

  expect(generateLineup({ ...request, fixedPairs: [[0, 1]] }).restingIndexes).toEqual([1, 2, 3, 4]);
});

test("keeps a fixed pair together when splitting it would score lower", () => {
  const request = applyRounds(buildRequest({ playerCount: 4, fixedPairs: [[0, 1]] }), "0 1 vs 2 3");
  request.pairHistory.partnerCount[2][3] = request.pairHistory.partnerCount[3][2] = 1000;

  expect(createMatchupsKey(generateLineup(request).matchups)).toBe("0 1 vs 2 3");
});
