import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchApp, launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, getHeading } from "../screenQueries";
import { pressButton, pressButtonRapidly, pressButtons } from "../userActions";

const SESSION = buildSession({
  rounds: [{ matches: ["P1 P2 beat P3 P4"] }, { matches: ["P1 P3 beat P2 P4"] }],
});

describe("a second tap after 150 ms", () => {
  test("adds no second late arrival", async () => {
    const device = await launchWithSessions(SESSION);
    await pressButtons("Players", "Add late arrival");

    await pressButtonRapidly("Add late arrival");

    expect(readStoredSessions(device)[0].players).toHaveLength(5);
  });

  test("does not regenerate again", async () => {
    const device = await launchWithSessions(buildSession({ courtCount: 2 }));
    await pressButtons("Generate First Round", "Regenerate");
    const expectedSessions = readStoredSessions(device);

    await pressButtonRapidly("Regenerate");

    expect(readStoredSessions(device)).toEqual(expectedSessions);
  });

  test("changes no winner in the past round that the first tap opened", async () => {
    await launchWithSessions(SESSION);
    await pressButtons("Rounds", /^Round 1,/);

    await pressButtonRapidly("P3 and P4 win on court 1");

    expect(getButton("P1 and P2 win on court 1")).toBeSelected();
  });

  test("generates no round after Back to current round", async () => {
    await launchWithSessions(SESSION);
    await pressButtons("Rounds", /^Round 1,/, "Back to current round");

    await pressButtonRapidly("Generate Next Round");

    expect(getHeading("Round 2")).toBeVisible();
  });

  test("does not reach the screen behind a dialog", async () => {
    const { dialog } = await launchWithSessions(SESSION);
    await pressButton("End session");
    jest.setSystemTime(Date.now() + 5000);
    await dialog.chooseAction("Cancel");

    await pressButtonRapidly("P2 and P4 win on court 1");

    expect(getButton("P1 and P3 win on court 1")).toBeSelected();
  });

  test("is accepted by a stepper", async () => {
    await launchApp();
    await pressButtons("New session", "More players");

    await pressButtonRapidly("More players");

    expect(screen.getByLabelText("Players: 10")).toBeVisible();
  });

  test("is accepted by Win", async () => {
    await launchWithSessions(SESSION);
    await pressButton("P1 and P3 win on court 1");

    await pressButtonRapidly("P2 and P4 win on court 1");

    expect(getButton("P2 and P4 win on court 1")).toBeSelected();
  });
});

test("accepts a tap after the system clock is set back", async () => {
  await launchWithSessions(SESSION);
  await pressButton("Rounds");
  jest.setSystemTime(Date.now() - 3_600_000);

  await pressButton(/^Round 1,/);

  expect(getHeading("Round 1 of 2")).toBeVisible();
});
