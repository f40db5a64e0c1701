import range from "lodash/range";

import clubScenarios from "@/dev/benchmark/club-scenarios.json";
import {
  computeMetrics,
  sumScenarioMeans,
  type Metrics,
  type Schedule,
} from "@/dev/benchmark/metrics";
import longScenarios from "@/dev/benchmark/scenarios.json";
import { buildRequest, generateLineups } from "@/test/pairingRequests";

import type { Mode } from "./types";

interface SessionSize {
  playerCount: number;
  courtCount: number;
  roundCount: number;
}

function generateSchedules(
  mode: Mode,
  { playerCount, courtCount, roundCount }: SessionSize,
  seedCount: number,
): Schedule[] {
  const request = buildRequest({ mode, playerCount, courtCount });
  return range(1, seedCount + 1).map((seed) => ({
    players: request.players.map(({ index, gender }) => ({ label: String(index), gender })),
    rounds: generateLineups(request, roundCount, seed).map(({ matchups, restingIndexes }) => ({
      matches: matchups.map(({ court, sideA, sideB }) => ({
        court,
        sideA: sideA.map(String),
        sideB: sideB.map(String),
      })),
      restingLabels: restingIndexes.map(String),
    })),
  }));
}

/** One string for each player, with "r" for a rest and "g" for a game. */
function listRestPatterns({ players, rounds }: Schedule) {
  return players.map(({ label }) =>
    rounds.map((round) => (round.restingLabels.includes(label) ? "r" : "g")).join(""),
  );
}

function listStreakLengths(schedules: Schedule[], streakPattern: RegExp) {
  return schedules
    .flatMap(listRestPatterns)
    .flatMap((restPattern) => restPattern.match(streakPattern) ?? [])
    .map((streak) => streak.length);
}

test("gives 20 doubles players on 4 courts 3 to 5 games between rests", () => {
  const schedules = generateSchedules(
    "doubles",
    { playerCount: 20, courtCount: 4, roundCount: 10 },
    10,
  );

  expect(new Set(listStreakLengths(schedules, /(?<=r)g+(?=r)/g))).toEqual(new Set([3, 4, 5]));
});

test("rests none of 20 doubles players on 2 courts for more than 2 consecutive rounds", () => {
  const schedules = generateSchedules(
    "doubles",
    { playerCount: 20, courtCount: 2, roundCount: 12 },
    10,
  );

  expect(Math.max(...listStreakLengths(schedules, /r+/g))).toBe(2);
});

test("gives 6 men and 6 women no partner in two consecutive rounds", () => {
  const schedules = generateSchedules(
    "mixed",
    { playerCount: 12, courtCount: 3, roundCount: 8 },
    50,
  );

  expect(
    schedules.filter((schedule) => computeMetrics("mixed", schedule).consecutiveTeams === 0),
  ).toHaveLength(50);
});

test("partners each of 6 men with each of 6 women in 6 rounds, in at least 90 of 100 sessions", () => {
  const schedules = generateSchedules(
    "mixed",
    { playerCount: 12, courtCount: 3, roundCount: 6 },
    100,
  );

  const completeSchedules = schedules.filter(
    (schedule) => computeMetrics("mixed", schedule).partners === 0,
  );

  expect(completeSchedules.length).toBeGreaterThanOrEqual(90);
});

test("puts no two of 16 doubles players on one court twice in 3 rounds", () => {
  const schedules = generateSchedules(
    "doubles",
    { playerCount: 16, courtCount: 4, roundCount: 3 },
    50,
  );

  expect(
    schedules.filter((schedule) => computeMetrics("doubles", schedule).unmetPairs === 0),
  ).toHaveLength(50);
});

test("averages at most one court streak a session for 14 players on 3 courts", () => {
  const schedules = generateSchedules(
    "doubles",
    { playerCount: 14, courtCount: 3, roundCount: 10 },
    20,
  );

  expect(sumScenarioMeans("doubles", [schedules]).courtStreaks).toBeLessThanOrEqual(1);
});

test("repeats at most 11 opponents of 16 men and 16 women in 12 rounds on average", () => {
  const schedules = generateSchedules(
    "mixed",
    { playerCount: 32, courtCount: 8, roundCount: 12 },
    40,
  );

  expect(sumScenarioMeans("mixed", [schedules]).opponents).toBeLessThanOrEqual(11);
});

const SCENARIOS = { club: clubScenarios, long: longScenarios };

describe.each<[keyof typeof SCENARIOS, Mode, Partial<Metrics>]>([
  ["club", "doubles", { partners: 1, opponents: 29, unmetPairs: 50, courtStreaks: 4 }],
  ["club", "mixed", { partners: 0.5, opponents: 25, unmetPairs: 42, courtStreaks: 2 }],
  ["club", "singles", { opponents: 1.2, courtStreaks: 0.5 }],
  ["long", "doubles", { partners: 2.5, opponents: 23, unmetPairs: 46, courtStreaks: 6 }],
  ["long", "mixed", { partners: 1.5, opponents: 87, unmetPairs: 90, courtStreaks: 2 }],
  ["long", "singles", { opponents: 0.1, courtStreaks: 0.5 }],
])("over the %s %s scenarios", (scenarioSet, mode, limits) => {
  let metrics: Metrics;

  beforeAll(() => {
    const scenarios = SCENARIOS[scenarioSet].filter((scenario) => scenario.mode === mode);
    metrics = sumScenarioMeans(
      mode,
      scenarios.map((scenario) => generateSchedules(mode, scenario, scenario.seedCount)),
    );
  });

  test.each(Object.entries({ rematches: 0, consecutiveTeams: 0, unevenRests: 0, ...limits }))(
    "keeps %s at most %d",
    (metricName, limit) => {
      expect(metrics[metricName as keyof Metrics]).toBeLessThanOrEqual(limit);
    },
  );
});
