import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, listButtonLabels, listNotices } from "../screenQueries";
import { SessionDriver } from "../SessionDriver";
import { changePlayers, pressButton } from "../userActions";

const SESSION = buildSession({
  playerCount: 5,
  rounds: [{ matches: ["P1 P2 vs P3 P4"], resting: "P5" }],
});

test("shows each player's played and rested counts", async () => {
  await launchWithSessions(SESSION);

  await pressButton("Players");

  expect(screen.getAllByText("Played 1 · Rested 0")).toHaveLength(4);
  expect(screen.getByText("Played 0 · Rested 1")).toBeVisible();
});

test("shows where each player is this round", async () => {
  await launchWithSessions(
    buildSession({
      playerCount: 7,
      rounds: [{ matches: ["P1 P2 vs P3 P4"], resting: "P5" }],
      leftIds: ["p7"],
    }),
  );

  await pressButton("Players");

  expect(listButtonLabels(/^P[4-7],/).map((label) => label.split(", Played")[0])).toEqual([
    "P4, Court 1",
    "P5, Resting",
    "P6, Waiting",
    "P7, Left",
  ]);
});

test.each([
  { roundCount: 0, expected: "Played 0 · Rested 0" },
  { roundCount: 1, expected: "Played 1 · Rested 1 (1 credited for time away)" },
])(
  "shows $expected for a late arrival after $roundCount rounds",
  async ({ roundCount, expected }) => {
    const driver = new SessionDriver({ playerCount: 5 }).generateRounds(5).addPlayer();
    await launchWithSessions(driver.generateRounds(roundCount).session);

    await pressButton("Players");

    expect(screen.getByText(expected)).toBeVisible();
  },
);

test("disables Add late arrival with the reason at 40 players", async () => {
  await launchWithSessions(buildSession({ playerCount: 40, leftIds: ["p1"] }));

  await pressButton("Players");

  expect(getButton("Add late arrival")).toBeDisabled();
  expect(listNotices()).toEqual(["A session holds at most 40 players, including those who left."]);
});

test("says when a roster change applies", async () => {
  await launchWithSessions(SESSION);

  await changePlayers("Mark P1 left");

  expect(listNotices()).toEqual([
    "Changes apply from the next round, or now if you tap Regenerate before any result.",
  ]);
});

test("applies a roster change to the current round on Regenerate", async () => {
  await launchWithSessions(SESSION);
  await changePlayers("Mark P1 left");

  await pressButton("Regenerate");

  expect(screen.queryByText("P1")).toBeNull();
  expect(listNotices()).toEqual([]);
});

test("restores the session when Rejoin follows Mark left", async () => {
  const device = await launchWithSessions(SESSION);

  await changePlayers("Mark P1 left", "Rejoin P1");

  expect(readStoredSessions(device)).toEqual([SESSION]);
});
