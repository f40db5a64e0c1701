import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildSession, markCompleted } from "../buildSession";
import { launchWithSessions } from "../launchApp";
import { getButton, getHeading } from "../screenQueries";
import { doubleTapButton, navigateBack, pressButton, pressButtons } from "../userActions";

const SAVED_SESSION = markCompleted(buildSession({ mode: "singles", seed: 2 }));
const SESSION = buildSession({ rounds: [{ matches: ["P1 P2 vs P3 P4"] }] });

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

/** Resolves to false when the app leaves the press to Android, which then closes the app. */
function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall!;
  return act(async () => listener());
}

test("resumes the session from Home", async () => {
  await launchWithSessions(SESSION);
  await navigateBack();

  await pressButton("Resume session");

  expect(getHeading("Round 1")).toBeVisible();
});

test("closes only the sheet on a double tap of Close", async () => {
  await launchWithSessions(SESSION);
  await pressButton("Players");

  await doubleTapButton("Close");

  expect(getHeading("Round 1")).toBeVisible();
});

describe("the Android back button", () => {
  test.each([
    { route: "a resumed Round", buttonNames: [], expected: "Resume session" },
    { route: "Players", buttonNames: ["Players"], expected: "Regenerate" },
    { route: "Stats", buttonNames: ["Stats"], expected: "Regenerate" },
    { route: "RoundHistory", buttonNames: ["Rounds"], expected: "Regenerate" },
    {
      route: "PlayerFilter",
      buttonNames: ["Rounds", "Filter by player"],
      expected: "Filter by player",
    },
    { route: "RoundDetail", buttonNames: ["Rounds", /^Round 1,/], expected: "Filter by player" },
    {
      route: "RoundPicker",
      buttonNames: ["Rounds", /^Round 1,/, "Jump to round"],
      expected: "Jump to round",
    },
  ])("leaves $route", async ({ buttonNames, expected }) => {
    await launchWithSessions(SESSION);
    await pressButtons(...buttonNames);

    await pressHardwareBack();

    expect(getButton(expected)).toBeVisible();
  });

  test.each([
    { route: "Setup", buttonNames: ["New session"], expected: "New session" },
    { route: "a new Round", buttonNames: ["New session", "Start"], expected: "Resume session" },
    { route: "History", buttonNames: ["History"], expected: "New session" },
    { route: "SavedSession", buttonNames: ["History", /^Singles/], expected: /^Singles/ },
  ])("leaves $route", async ({ buttonNames, expected }) => {
    await launchWithSessions(SAVED_SESSION);
    await pressButtons(...buttonNames);

    await pressHardwareBack();

    expect(getButton(expected)).toBeVisible();
  });

  test.each(["Save to history", "Discard"])(
    "does not return to a session after %s",
    async (action) => {
      const { dialog } = await launchWithSessions(SESSION);
      await pressButton("End session");

      await dialog.chooseAction(action);

      expect(await pressHardwareBack()).toBe(false);
    },
  );
});
