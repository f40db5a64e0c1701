import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchApp, launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, listLabels, listNotices } from "../screenQueries";
import {
  doubleTapButton,
  fillInSetup,
  navigateBack,
  pressButton,
  selectOption,
  setStepper,
  startNewSession,
} from "../userActions";

test("follows the required player count until the organiser changes it", async () => {
  await launchApp();
  await pressButton("New session");

  await selectOption("Singles");
  await setStepper("Courts", 3);

  expect(screen.getByLabelText("Players: 6")).toBeVisible();
});

test("keeps a player count that the organiser chose", async () => {
  await launchApp();
  await fillInSetup("Doubles", 2, 10);

  await setStepper("Courts", 1);

  expect(screen.getByLabelText("Players: 10")).toBeVisible();
});

test("shows the required and resting counts", async () => {
  await launchApp();

  await fillInSetup("Doubles", 2, 10);

  expect(listLabels(/required|Resting/)).toEqual(["Players required: 8", "Resting each round: 2"]);
});

test("stops at 8 courts and 40 players", async () => {
  await launchApp();

  await fillInSetup("Doubles", 9, 41);

  expect(listLabels(/^(Courts|Players): /)).toEqual(["Courts: 8", "Players: 40"]);
});

test("warns that fewer courts will be used, and still allows Start", async () => {
  await launchApp();

  await fillInSetup("Doubles", 3, 10);

  expect(listNotices()).toEqual(["With 10 players, only 2 of 3 courts will be used."]);
  expect(getButton("Start")).toBeEnabled();
});

test("warns when exactly half the players rest", async () => {
  await launchApp();

  await fillInSetup("Doubles", 1, 8);

  expect(listNotices()).toEqual([
    expect.stringMatching(/^Exactly half the players rest.*Another court or a swap/),
  ]);
});

test("suggests only a swap for alternating groups on 8 courts", async () => {
  await launchApp();

  await fillInSetup("Singles", 8, 32);

  expect(listNotices()).toEqual([expect.stringMatching(/\. A swap would mix them\.$/)]);
});

test("warns when more players rest than play", async () => {
  await launchApp();

  await fillInSetup("Doubles", 1, 9);

  expect(listNotices()).toEqual([expect.stringMatching(/^More players rest than play/)]);
});

test("shows no resting count for a setup that cannot start", async () => {
  await launchApp();

  await fillInSetup("Doubles", 1, 3);

  expect(listLabels(/^Resting/)).toEqual(["Resting each round: —"]);
});

test("blocks Start below one full court", async () => {
  await launchApp();

  await fillInSetup("Doubles", 1, 3);

  expect(listNotices()).toEqual(["Doubles needs at least 4 players."]);
  expect(getButton("Start")).toBeDisabled();
});

test("starts one session and opens no dialog on a double tap", async () => {
  const device = await launchApp();
  await pressButton("New session");

  await doubleTapButton("Start");

  expect(readStoredSessions(device)).toHaveLength(1);
  expect(device.dialog.requests).toEqual([]);
});

describe("in Mixed Doubles", () => {
  beforeEach(async () => {
    await launchApp();
    await fillInSetup("Mixed Doubles", 2, 10);
  });

  test("splits the players equally by default", () => {
    expect(listLabels(/^(Men|Women): /)).toEqual(["Men: 5", "Women: 5"]);
  });

  test("adds one of each on More men and More women", async () => {
    await pressButton("More men");
    await pressButton("More women");

    expect(listLabels(/^(Players|Men|Women): /)).toEqual(["Players: 12", "Men: 6", "Women: 6"]);
  });

  test("keeps an unequal split when the courts change", async () => {
    await setStepper("Men", 7);

    await pressButton("More courts");

    expect(listLabels(/^(Men|Women): /)).toEqual(["Men: 7", "Women: 5"]);
  });

  test("adds to the smaller gender on More players", async () => {
    await setStepper("Men", 8);

    await pressButton("More players");

    expect(listLabels(/^(Men|Women): /)).toEqual(["Men: 8", "Women: 6"]);
  });

  test("blocks Start for an unequal split", async () => {
    await setStepper("Men", 7);

    expect(listNotices()).toEqual([expect.stringContaining("equal numbers of men and women")]);
    expect(getButton("Start")).toBeDisabled();
  });
});

test.each([
  { action: "Save to history", expected: ["completed singles", "active doubles"] },
  { action: "Discard", expected: ["active doubles"] },
  { action: "Cancel", expected: ["active singles"] },
])("applies $action to the active session on Start", async ({ action, expected }) => {
  const device = await launchWithSessions(buildSession({ mode: "singles" }));
  await navigateBack();
  await startNewSession("Doubles", 2, 8);

  await device.dialog.chooseAction(action);

  expect(readStoredSessions(device).map(({ status, mode }) => `${status} ${mode}`)).toEqual(
    expected,
  );
});
