import {
  applyRounds,
  buildFixedPairs,
  buildRequest,
  createMatchupsKey,
  generateLineup,
  parseMatchups,
  type RequestOptions,
} from "@/test/pairingRequests";

import { generateRound, hasAlternativeLineup } from "./generateRound";
import { createRandomSource } from "./random";
import type { Matchup, PairingRequest } from "./types";

/** Ends a test in which the engine never returns `null`. */
const MAX_SET_COUNT = 400;

/** Excludes each result in turn until `generateRound` returns `null`. */
function listAllMatchupKeys(request: PairingRequest) {
  const random = createRandomSource(1);
  const excludedMatchups: Matchup[][] = [];
  let lineup = generateRound(request, random);
  while (lineup !== null && excludedMatchups.length < MAX_SET_COUNT) {
    excludedMatchups.push(lineup.matchups);
    lineup = generateRound({ ...request, excludedMatchups }, random);
  }
  return excludedMatchups.map(createMatchupsKey);
}

test.each<[number, string, RequestOptions]>([
  [3, "4 doubles players", { playerCount: 4 }],
  [45, "6 tied doubles players", { playerCount: 6 }],
  [3, "6 doubles players with 2 forced rests", { playerCount: 6, forcedRestingIndexes: [0, 3] }],
  [315, "8 doubles players", { playerCount: 8, courtCount: 2 }],
  [
    45,
    "8 doubles players with a fixed pair",
    { playerCount: 8, courtCount: 2, fixedPairs: [[5, 2]] },
  ],
  [3, "4 fixed pairs", { playerCount: 8, courtCount: 2, fixedPairs: buildFixedPairs(4) }],
  [9, "5 tied doubles players with a fixed pair", { playerCount: 5, fixedPairs: [[0, 1]] }],
  [72, "4 men and 4 women", { mode: "mixed", playerCount: 8, courtCount: 2 }],
  [
    14,
    "3 men and 3 women with a fixed pair",
    { mode: "mixed", playerCount: 6, fixedPairs: [[1, 2]] },
  ],
  [15, "6 singles players", { mode: "singles", playerCount: 6, courtCount: 3 }],
  [153, "18 tied singles players on one court", { mode: "singles", playerCount: 18 }],
])("gives each of the %i sets of matchups once for %s", (expectedCount, _description, options) => {
  const keys = listAllMatchupKeys(buildRequest(options));

  expect(keys).toHaveLength(expectedCount);
  expect(new Set(keys).size).toBe(expectedCount);
});

test("finds the last allowed set when every random layout is excluded", () => {
  const request = buildRequest({
    mode: "mixed",
    playerCount: 4,
    excludedMatchups: [parseMatchups("0 1 vs 2 3")],
  });

  // A constant random source gives the excluded teams in all 200 layouts.
  const { matchups } = generateLineup(request, () => 0);

  expect(createMatchupsKey(matchups)).toBe("0 3 vs 1 2");
});

test.each([
  ["another player", "0 1 vs 2 9"],
  ["more courts", "0 1 vs 2 3, 4 5 vs 6 7"],
])("ignores an excluded set with %s", (_description, excludedSet) => {
  const excludedMatchups = ["0 2 vs 1 3", "2 1 vs 3 0", excludedSet].map(parseMatchups);

  const { matchups } = generateLineup(buildRequest({ playerCount: 4, excludedMatchups }));

  expect(createMatchupsKey(matchups)).toBe("0 1 vs 2 3");
});

describe("hasAlternativeLineup", () => {
  test.each<[boolean, string, RequestOptions]>([
    [false, "2 singles players", { mode: "singles", playerCount: 2 }],
    [true, "3 tied singles players", { mode: "singles", playerCount: 3 }],
    [true, "2 men and 2 women", { mode: "mixed", playerCount: 4 }],
    [false, "4 doubles players with a fixed pair", { playerCount: 4, fixedPairs: [[0, 1]] }],
    [true, "20 fixed pairs", { playerCount: 40, courtCount: 8, fixedPairs: buildFixedPairs(20) }],
  ])("is %s for %s", (expected, _description, options) => {
    expect(hasAlternativeLineup(buildRequest(options))).toBe(expected);
  });

  test("is false when the selection order determines both singles players", () => {
    const request = applyRounds(buildRequest({ mode: "singles", playerCount: 4 }), "0 vs 1");

    expect(hasAlternativeLineup(request)).toBe(false);
  });

  test("counts excluded sets", () => {
    const excludedMatchups = ["0 1 vs 2 3", "0 2 vs 1 3"].map(parseMatchups);

    expect(hasAlternativeLineup(buildRequest({ playerCount: 4, excludedMatchups }))).toBe(true);
  });
});
