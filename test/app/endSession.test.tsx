import { buildSession, markCompleted } from "../buildSession";
import { launchWithSessions, readStoredSessions, restartApp } from "../launchApp";
import { getButton, getHeading, listButtonLabels } from "../screenQueries";
import { pressButton, pressButtons, pressWin } from "../userActions";

const HOUR_MS = 3_600_000;
const SESSION = buildSession({
  courtCount: 3,
  rounds: [{ matches: ["P1 P2 vs P3 P4", "P5 P6 vs P7 P8", "P9 P10 beat P11 P12"] }],
});

async function endSession(actionLabel: string, sessions = [SESSION]) {
  const device = await launchWithSessions(...sessions);
  await pressButton("End session");
  await device.dialog.chooseAction(actionLabel);
  return device;
}

test("counts the unscored matches of the current round in the dialog", async () => {
  const { dialog } = await endSession("Cancel");

  expect(dialog.requests[0].message).toMatch(/^2 matches in round 1 have no result\./);
});

test("stays on the round on Cancel", async () => {
  await endSession("Cancel");

  expect(getHeading("Round 1")).toBeVisible();
});

describe("Discard", () => {
  test("removes only the active session from storage", async () => {
    const savedSession = markCompleted(buildSession({ seed: 2 }));

    const device = await endSession("Discard", [savedSession, SESSION]);

    expect(readStoredSessions(device)).toEqual([savedSession]);
  });

  test("is reverted by Undo on Home", async () => {
    const device = await endSession("Discard");

    await pressButton("Undo");

    expect(getHeading("Round 1")).toBeVisible();
    expect(readStoredSessions(device)).toEqual([SESSION]);
  });

  test("has no Undo after a restart", async () => {
    await restartApp(await endSession("Discard"));

    expect(listButtonLabels()).toEqual(["New session"]);
  });

  test("has no Undo after the next session", async () => {
    const { dialog } = await endSession("Discard");
    await pressButtons("New session", "Start", "End session");

    await dialog.chooseAction("Save to history");

    expect(listButtonLabels(/Undo|Reopen/)).toEqual(["Reopen"]);
  });
});

describe("Reopen", () => {
  test("lets an unscored match of the saved session be scored", async () => {
    const device = await endSession("Save to history");

    await pressButton("Reopen");
    await pressWin(1, "B");

    expect(readStoredSessions(device)).toMatchObject([
      { status: "active", endedAt: null, rounds: [{ matches: [{ winner: "B" }, {}, {}] }] },
    ]);
  });

  test("works from the saved session", async () => {
    await endSession("Save to history");

    await pressButtons("History", /^Doubles/, "Reopen");

    expect(getButton("Generate Next Round")).toBeVisible();
  });

  test.each([
    { hourCount: 11.9, expected: ["Reopen"] },
    { hourCount: 12.1, expected: [] },
  ])(
    "shows $expected after $hourCount hours in the background",
    async ({ hourCount, expected }) => {
      const device = await endSession("Save to history");

      jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
      await device.emitAppStateChange();

      expect(listButtonLabels("Reopen")).toEqual(expected);
    },
  );
});
