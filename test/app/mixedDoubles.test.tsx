import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchApp, launchWithSessions } from "../launchApp";
import { getButton, listLabels, listNotices } from "../screenQueries";
import { changePlayers, playRounds, pressButton, startNewSession } from "../userActions";

const SESSION = buildSession({
  mode: "mixed",
  playerCount: 6,
  rounds: [{ matches: ["P1 P4 vs P2 P5"], resting: "P3 P6" }],
});

test("gives every player on the Round screen a labelled gender badge", async () => {
  await launchWithSessions(SESSION);

  expect(listLabels(/^(wo)?man$/)).toEqual(["man", "woman", "man", "woman", "man", "woman"]);
});

test("groups the resting players by gender", async () => {
  await launchWithSessions(SESSION);

  expect(listLabels(/^1 (wo)?man:/)).toEqual(["1 man: P3", "1 woman: P6"]);
});

test.each([
  { action: "Man", expected: "Active: 4 men, 3 women" },
  { action: "Woman", expected: "Active: 3 men, 4 women" },
  { action: "Cancel", expected: "Active: 3 men, 3 women" },
])("updates the active counts after $action for a late arrival", async ({ action, expected }) => {
  const { dialog } = await launchWithSessions(SESSION);
  await pressButton("Players");
  await pressButton("Add late arrival");

  await dialog.chooseAction(action);

  expect(screen.getByText(expected)).toBeVisible();
});

test("explains each state from 6+6 through 7+6, 7+5 and 7+1 back to 7+6", async () => {
  const { dialog } = await launchApp();
  const listRestingGroups = () =>
    listLabels(/^\d+ (wo)?m[ae]n:/).map((label) => label.split(":")[0]);
  await startNewSession("Mixed Doubles", 3, 12);

  await playRounds(3);
  expect(screen.getByText("18 of 36 partnerships played")).toBeVisible();

  await pressButton("Players");
  await pressButton("Add late arrival");
  await dialog.chooseAction("Man");
  await pressButton("Close");
  await playRounds(1);
  expect(listRestingGroups()).toEqual(["1 man"]);

  await changePlayers("Mark P7 left");
  await playRounds(1);
  expect(listRestingGroups()).toEqual(["3 men", "1 woman"]);
  expect(listNotices()).toEqual(["7 men, 5 women: one more woman opens court 3."]);

  await changePlayers("Mark P8 left", "Mark P9 left", "Mark P10 left", "Mark P11 left");
  expect(getButton("Generate Next Round")).toBeDisabled();
  expect(listNotices()).toContain("7 men, 1 woman: one more woman is needed for a round.");

  await changePlayers("Rejoin P7", "Rejoin P8", "Rejoin P9", "Rejoin P10", "Rejoin P11");
  await playRounds(1);
  expect(screen.getByText("Mixed Doubles · 3 of 3 courts · 1 resting")).toBeVisible();
  expect(listNotices()).toEqual([]);
});
