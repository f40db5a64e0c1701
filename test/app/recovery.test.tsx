import { act, screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { createTestDevice, launchApp, launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, getHeading, getWinButton, listNotices } from "../screenQueries";
import { createTypicalHistory, serializeSessions } from "../storedValues";
import { pressButton, pressWin, startNewSession } from "../userActions";

const SESSION = buildSession({ rounds: [{ matches: ["P1 P2 vs P3 P4"] }] });
const STORED_VALUE = serializeSessions([SESSION]);

test("holds the splash screen until the stored state has loaded", async () => {
  const device = createTestDevice(STORED_VALUE);
  const resumeOperations = device.store.pauseOperations();
  await launchApp(device);
  expect(device.hideSplashScreen).not.toHaveBeenCalled();

  await act(async () => resumeOperations());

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

  test("clears its notice when the next change is saved", async () => {
    const { store } = await failWrite();
    store.writeError = null;

    await pressWin(1, "B");

    expect(listNotices()).toEqual([]);
  });
});

describe("corrupt data", () => {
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
  await launchApp(createTestDevice('{"schemaVersion":2}'));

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

  test("recovers to Home without a write", async () => {
    const { store } = await crashRoundScreen();
    store.saveCallCount = 0;

    await pressButton("Back to Home");

    expect(getButton("Resume session")).toBeVisible();
    expect(store.saveCallCount).toBe(0);
  });
});
