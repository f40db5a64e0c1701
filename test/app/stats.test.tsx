import { screen } from "@testing-library/react-native";

import { buildSession, markCompleted, type SessionDefinition } from "../buildSession";
import { launchWithSessions } from "../launchApp";
import { getButton, getHeading, listLabels } from "../screenQueries";
import { pressButton, selectOption } from "../userActions";

// The partners reset after round 3, which is unscored. P5 arrives for round 4, P6 arrives for
// round 7, and P1 leaves after round 6.
const DEFINITION = {
  playerCount: 6,
  rounds: [
    { matches: ["P1 P2 beat P3 P4"] },
    { matches: ["P1 P3 beat P2 P4"] },
    { matches: ["P1 P4 vs P2 P3"] },
    { matches: ["P1 P2 lost to P3 P5"], resting: "P4" },
    { matches: ["P1 P5 beat P2 P4"], resting: "P3" },
    { matches: ["P1 P3 lost to P4 P5"], resting: "P2" },
    { matches: ["P2 P6 lost to P3 P4"], resting: "P5" },
  ],
  leftIds: ["p1"],
};

async function openStats(definition: SessionDefinition = DEFINITION) {
  await launchWithSessions(buildSession(definition));
  await pressButton("Stats");
}

describe("the table", () => {
  test.each([
    ["counts an unscored match as played only", "P2", "played 6, rested 1, wins 1, losses 4"],
    ["takes the win % over scored matches", "P2", "win % 20%"],
    ["counts distinct players across a reset", "P3", "different partners 4, different opponents 5"],
    ["keeps a player who left", "P1", "left: played 6"],
    ["marks a credited rest", "P6", "rested 1 (1 credited for time away)"],
  ])("%s", async (_name, label, expectedText) => {
    await openStats();

    expect(listLabels(new RegExp(`^${label}.*: played`))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  test("ranks by wins, then win %, with a shared rank for equal players", async () => {
    await openStats();

    expect(listLabels(/: played/).map((row) => row.replace(/[,:].*,/, ""))).toEqual([
      "P5 rank 1",
      "P1 rank 2",
      "P3 rank 2",
      "P4 rank 4",
      "P2 rank 5",
      "P6 rank 6",
    ]);
  });

  test("opens a player's rounds from their row", async () => {
    await openStats();

    await pressButton(/^P6:/);

    expect(getButton("Round 7, current, court 1, with P2, against P3 and P4, lost")).toBeVisible();
  });
});

test("counts every round and match", async () => {
  await openStats();

  expect(listLabels(/^(Rounds|Matches):/)).toEqual(["Rounds: 7", "Matches: 7"]);
});

test("gives the chart a text alternative", async () => {
  await openStats();

  expect(screen.getByRole("img")).toHaveAccessibleName(
    "Bar chart of games played. 6 games: P1, P2, P3 and P4. 3 games: P5. 1 game: P6.",
  );
});

describe("the maximum rest difference", () => {
  test("counts a player of the newest round who has since left", async () => {
    const rounds = [{ matches: ["P1 vs P2"], resting: "P3" }];

    await openStats({ mode: "singles", playerCount: 3, rounds, leftIds: ["p3"] });

    expect(listLabels(/^Max rest/)).toEqual(["Max rest difference: 1 for round 1's players"]);
  });

  test("omits a player who left before the newest round", async () => {
    const rounds = [...DEFINITION.rounds, { matches: ["P2 P3 vs P4 P6"], resting: "P5" }];

    await openStats({ ...DEFINITION, rounds });

    expect(listLabels(/^Max rest/)).toEqual(["Max rest difference: 1 for round 8's players"]);
  });
});

describe("in Singles with no result", () => {
  beforeEach(() => openStats({ mode: "singles", rounds: [{ matches: ["P1 vs P2"] }] }));

  test("the win % is a dash", () => {
    expect(screen.getAllByText("—")).toHaveLength(2);
  });

  test.each(["partners", "rank"])("the table has no %s", (columnName) => {
    expect(listLabels(/^P1:/)).toEqual([expect.not.stringContaining(columnName)]);
  });
});

describe("the last saved session", () => {
  beforeEach(() => launchWithSessions(markCompleted(buildSession(DEFINITION))));

  test("names its leader on Home", () => {
    expect(screen.getByText("P5 led with 3 wins")).toBeVisible();
  });

  test("opens from Home in one tap", async () => {
    await pressButton(/^Last session/);

    expect(getButton(/^Round 7,/)).toBeVisible();
  });

  test("opens a player's rounds from its stats", async () => {
    await pressButton(/^Last session/);
    await selectOption("Stats");

    await pressButton(/^P5:/);

    expect(getHeading("P5")).toBeVisible();
  });
});
