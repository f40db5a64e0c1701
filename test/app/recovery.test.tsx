import { act, screen } from "@testing-library/react-native";

import { buildSession, markCompleted } from "../buildSession";
import {
  createTestDevice,
  launchApp,
  launchWithSessions,
  readStoredSessions,
  restartApp,
} from "../launchApp";
import { getButton, getHeading, getWinButton, listNotices } from "../screenQueries";
import { createTypicalHistory, serializeSessions } from "../storedValues";
import {
  advanceTime,
  playRounds,
  pressButton,
  pressButtons,
  pressWin,
  startNewSession,
} from "../userActions";

const SESSION = buildSession({ rounds: [{ matches: ["P1 P2 vs P3 P4"] }] });
const STORED_VALUE = serializeSessions([SESSION]);

test("holds the splash screen until the stored state has loaded", async () => {
  const device = createTestDevice(STORED_VALUE);
  const resumeRead = device.store.pauseNextOperation();
  await launchApp(device);
  expect(device.hideSplashScreen).not.toHaveBeenCalled();

  await act(async () => resumeRead());

  expect(device.hideSplashScreen).toHaveBeenCalled();
});

describe("a failed write", () => {
  async function failWrite() {
    const device = await launchWithSessions(SESSION);
    device.store.writeError = new Error("disk full");
    await pressWin(1, "A");
    return device;
  }

  test("shows a notice and keeps the result on screen", async () => {
    await failWrite();

    expect(listNotices()).toEqual([expect.stringContaining("not saved")]);
    expect(getWinButton(1, "A")).toBeSelected();
  });

  test("is announced once", async () => {
    const { announceMessage } = await failWrite();

    expect(announceMessage.mock.calls.flat()).toEqual([
      "Round 1 is ready",
      expect.stringContaining("not saved"),
    ]);
  });

  test("shows its notice on a sheet", async () => {
    await failWrite();

    await pressButton("Players");

    expect(listNotices()).toEqual([expect.stringContaining("not saved")]);
  });

  test("is retried from the notice", async () => {
    const device = await failWrite();
    device.store.writeError = null;

    await pressButton("Retry");

    expect(readStoredSessions(device)[0].rounds[0].matches[0].winner).toBe("A");
  });

  test("is retried after the session has ended", async () => {
    const device = await failWrite();
    await playRounds(4);
    await pressButton("End session");
    await device.dialog.chooseAction("Save to history");
    device.store.writeError = null;

    await advanceTime(5000);
    await restartApp(device);
    await pressButton("History");

    expect(getButton(/^Doubles.*5 rounds/)).toBeVisible();
  });

  test("is not retried after the app is unmounted", async () => {
    const { store } = await failWrite();

    screen.unmount();
    await advanceTime(5000);

    expect(store.saveCallCount).toBe(1);
  });

  test("clears its notice when the next change is saved", async () => {
    const { store } = await failWrite();
    store.writeError = null;

    await pressWin(1, "B");

    expect(listNotices()).toEqual([]);
  });
});

test("shows a notice when a write never settles", async () => {
  const { store } = await launchWithSessions(SESSION);
  store.pauseNextOperation();

  await pressWin(1, "A");
  await advanceTime(5000);

  expect(listNotices()).toEqual([expect.stringContaining("not saved")]);
});

test("does not report an exception during the load as a read failure", async () => {
  const device = createTestDevice("{");
  device.logError = jest.fn().mockImplementationOnce(() => {
    throw new TypeError("injected exception");
  });

  await launchApp(device);

  expect(screen.getByText(/fault of its own/)).toBeVisible();
});

describe("corrupt data", () => {
  test("gives the number of damaged sessions", async () => {
    const damagedSession = { ...markCompleted(SESSION), id: "damaged", players: [] };

    await launchWithSessions(damagedSession, SESSION);

    expect(listNotices()).toEqual([
      "1 damaged session could not be opened. A backup is kept on this phone.",
    ]);
  });

  test("starts clean with a notice", async () => {
    await launchApp(createTestDevice("{"));

    expect(listNotices()).toEqual([expect.stringContaining("damaged")]);
    expect(getButton("New session")).toBeVisible();
  });

  test("has a notice that can be dismissed", async () => {
    await launchApp(createTestDevice("{"));

    await pressButton("Dismiss");

    expect(listNotices()).toEqual([]);
  });
});

describe("a failed read", () => {
  async function failRead() {
    const device = createTestDevice(STORED_VALUE);
    device.store.readError = new Error("database locked");
    await launchApp(device);
    device.store.readError = null;
    return device;
  }

  test("opens the session on Retry", async () => {
    await failRead();

    await pressButton("Retry");

    expect(getHeading("Round 1")).toBeVisible();
  });

  test("can continue with a notice and without writing", async () => {
    const { store } = await failRead();

    await pressButton("Continue without saving");
    await startNewSession("Doubles", 2, 8);

    expect(listNotices()).toEqual([expect.stringContaining("Saving is off")]);
    expect(store.saveCallCount).toBe(0);
  });

  test("says on Home that History is unavailable", async () => {
    await failRead();

    await pressButton("Continue without saving");

    expect(getHeading("History is unavailable")).toBeVisible();
  });

  test("says in End session that the session cannot be kept", async () => {
    const { dialog } = await failRead();

    await pressButtons("Continue without saving", "New session", "Start", "End session");

    expect(dialog.requests).toMatchObject([
      {
        message: "Saving is off, so this session cannot be kept.",
        actions: [{ label: "Discard" }],
      },
    ]);
  });

  test.each([
    { action: "Erase", expected: [] },
    { action: "Cancel", expected: [SESSION] },
  ])("applies $action in the erase dialog", async ({ action, expected }) => {
    const device = await failRead();
    await pressButton("Erase and start fresh");

    await device.dialog.chooseAction(action);

    expect(readStoredSessions(device)).toEqual(expected);
  });
});

test("asks for an update when the data has a newer schemaVersion", async () => {
  await launchApp(createTestDevice('{"schemaVersion":3}'));

  expect(screen.getByText(/newer version of Dinkwheel/)).toBeVisible();
});

test("blocks Start when the largest session would not fit in storage", async () => {
  await launchWithSessions(...createTypicalHistory(335));

  await pressButton("New session");

  expect(getButton("Start")).toBeDisabled();
  expect(listNotices()).toEqual([expect.stringContaining("Delete some old sessions")]);
});

describe("an exception in a screen", () => {
  async function crashRoundScreen() {
    // React logs each exception that an error boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    const device = createTestDevice(STORED_VALUE);
    device.announceMessage.mockImplementationOnce(() => {
      throw new Error("injected exception");
    });
    return launchApp(device);
  }

  test("shows the recovery screen", async () => {
    await crashRoundScreen();

    expect(getHeading("Something went wrong")).toBeVisible();
  });

  test("can show the error", async () => {
    await crashRoundScreen();

    await pressButton("Show the error");

    expect(screen.getByText("Error: injected exception")).toBeVisible();
  });

  test("recovers to Home without a write", async () => {
    const { store } = await crashRoundScreen();

    await pressButton("Back to Home");

    expect(getButton("Resume session")).toBeVisible();
    expect(store.saveCallCount).toBe(0);
  });
});
