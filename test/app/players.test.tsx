import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, listNotices } from "../screenQueries";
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

test("marks the credited part of a late arrival's rest count", async () => {
  await launchWithSessions(new SessionDriver({ playerCount: 5 }).generateRounds(5).session);
  await pressButton("Players");

  await pressButton("Add late arrival");

  expect(screen.getByText("Played 0 · Rested 1 (1 credited for time away)")).toBeVisible();
});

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
    "Player changes apply from the next round, or now if you tap Regenerate.",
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
