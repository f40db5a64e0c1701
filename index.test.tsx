// Runs the phone entry point, with only the native modules mocked.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getCalendars } from "expo-localization";
import { Alert, AppState, BackHandler } from "react-native";

import fixture from "@/test/fixtures/schemaVersion1.json";
import { getButton, getHeading, listButtonLabels } from "@/test/screenQueries";
import { pressButton, pressButtons } from "@/test/userActions";

import "./index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const STATE_KEY = "dinkwheel:state";
const STORED_VALUE = JSON.stringify(fixture);

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
const showAlert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
const addBackListener = jest.spyOn(BackHandler, "addEventListener");

async function launchPhoneApp() {
  render(<RootComponent />);
  await act(async () => {});
}

async function pressAlertButton(text: string) {
  const [, , buttons] = showAlert.mock.lastCall!;
  await act(async () => buttons!.find((button) => button.text === text)!.onPress!());
}

async function emitAppState(appState: "active" | "background") {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

async function readStoredValue() {
  return JSON.parse((await AsyncStorage.getItem(STATE_KEY))!);
}

function set24HourClock(uses24hourClock: boolean) {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
}

/** Replaces the check that fails a test on any console error. */
function captureConsoleErrors() {
  return jest.mocked(console.error).mockImplementation(() => {});
}

beforeEach(async () => {
  jest.clearAllMocks();
  set24HourClock(false);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(STATE_KEY, STORED_VALUE);
});

describe("AsyncStorage", () => {
  test("resumes the stored session", async () => {
    await launchPhoneApp();

    expect(getHeading("Round 3")).toBeVisible();
  });

  test("keeps each corrupt value under its own key", async () => {
    captureConsoleErrors();
    await AsyncStorage.setItem("dinkwheel:backup", "first");

    for (const corruptValue of ["second", "third"]) {
      await AsyncStorage.setItem(STATE_KEY, corruptValue);
      await launchPhoneApp();
      screen.unmount();
    }

    const backupKeys = (await AsyncStorage.getAllKeys()).filter((key) => key !== STATE_KEY);
    const backups = await AsyncStorage.multiGet(backupKeys);
    expect(backups.map(([, value]) => value)).toEqual(["first", "second", "third"]);
  });

  test("gets a failed write again when the app moves to the background", async () => {
    captureConsoleErrors();
    await launchPhoneApp();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk full"));
    await pressButton("End session");
    await pressAlertButton("Save to history");

    await emitAppState("background");

    expect((await readStoredValue()).sessions.at(-1).status).toBe("completed");
  });
});

describe("a read that fails and then returns null, as on iOS", () => {
  const readError = new Error("Failed to read storage file.");

  beforeEach(async () => {
    captureConsoleErrors();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(readError).mockResolvedValueOnce(null);
    await launchPhoneApp();
    await pressButton("Retry");
  });

  test("is logged", () => {
    expect(console.error).toHaveBeenCalledWith("Store.load failed", readError);
  });

  test("asks for a restart", () => {
    expect(screen.getByText(/^Restart Dinkwheel/)).toBeVisible();
  });

  test("leaves the stored value unchanged by a new session", async () => {
    await pressButtons("Continue without saving", "New session", "Start");

    expect(await AsyncStorage.getItem(STATE_KEY)).toBe(STORED_VALUE);
  });

  test("opens the session after the restart", async () => {
    screen.unmount();

    await launchPhoneApp();

    expect(getHeading("Round 3")).toBeVisible();
  });
});

describe("Alert", () => {
  test("applies the pressed button", async () => {
    await launchPhoneApp();
    await pressButton("End session");

    await pressAlertButton("Discard");

    expect((await readStoredValue()).sessions).toHaveLength(fixture.sessions.length - 1);
  });

  test("opens again after an alert that never called back", async () => {
    await launchPhoneApp();

    await pressButton("End session", 2);

    expect(showAlert).toHaveBeenCalledTimes(2);
  });
});

test("BackHandler goes from Round to Home", async () => {
  await launchPhoneApp();
  const [, listener] = addBackListener.mock.lastCall!;

  await act(async () => listener());

  expect(getButton("Resume session")).toBeVisible();
});

test("shows 24-hour times after the setting changes in the background", async () => {
  await launchPhoneApp();
  await pressButton("Rounds");

  set24HourClock(true);
  await emitAppState("active");

  expect(listButtonLabels(/^Round 1,/)).toEqual([
    expect.stringMatching(/^Round 1, \d\d:\d\d(,|$)/),
  ]);
});
