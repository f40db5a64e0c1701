import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchApp, launchWithSessions } from "../launchApp";
import { getButton, listLabels, listNotices, listTexts } from "../screenQueries";
import { SessionDriver } from "../SessionDriver";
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

test("reads out the gender of each resting player", async () => {
  await launchWithSessions(SESSION);

  expect(listLabels(/^Resting:/)).toEqual(["Resting: P3 (man) and P6 (woman)"]);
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

describe("after a round of 6 men and 6 women on 3 courts", () => {
  beforeEach(async () => {
    await launchApp();
    await startNewSession("Mixed Doubles", 3, 12);
    await playRounds(1);
  });

  test("says that a departure closes a court in the next round", async () => {
    await changePlayers("Mark P7 left");

    expect(listNotices()).toContain(
      "Next round has 6 men and 5 women: one more woman opens court 3.",
    );
  });

  test("disables Generate with the reason when one woman remains", async () => {
    await changePlayers(
      "Mark P7 left",
      "Mark P8 left",
      "Mark P9 left",
      "Mark P10 left",
      "Mark P11 left",
    );

    expect(getButton("Generate Next Round")).toBeDisabled();
    expect(listNotices()).toContain("Next round has 6 men and 1 woman: one more woman is needed.");
  });

  test("uses the third court again after a rejoin", async () => {
    await changePlayers("Mark P7 left");
    await playRounds(1);

    await changePlayers("Rejoin P7");
    await playRounds(1);

    expect(screen.getByText("3 of 3 courts")).toBeVisible();
  });
});

test("keeps a completed partner cycle complete when players arrive", async () => {
  const driver = new SessionDriver({ mode: "mixed", courtCount: 2 }).generateRounds(4);

  await launchWithSessions(driver.addPlayer("M").addPlayer("F").session);

  expect(listTexts(/partner/)).toEqual([
    "16 of 16 partnerships played",
    "A new partner cycle starts next round.",
  ]);
});
