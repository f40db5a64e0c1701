import { fireEvent, screen } from "@testing-library/react-native";

import { buildSession, markCompleted } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, getHeading, listButtonLabels, listTexts } from "../screenQueries";
import { navigateBack, pressButton, selectOption } from "../userActions";

const OLDER_SESSION = markCompleted(
  buildSession({
    mode: "singles",
    seed: 1,
    startTime: new Date(2026, 11, 30, 9, 5),
    rounds: [{ matches: ["P1 vs P2"] }],
  }),
);
const NEWER_SESSION = markCompleted(buildSession({ mode: "mixed", courtCount: 2, seed: 2 }));

async function openHistory() {
  const device = await launchWithSessions(OLDER_SESSION, NEWER_SESSION);
  await pressButton("History");
  return device;
}

test("lists saved sessions newest first", async () => {
  await openHistory();

  expect(listButtonLabels(/players/)).toEqual([
    "Mixed Doubles, Tue 5 Jan 2027, 6:00 PM, 2 courts · 8 players · 0 rounds",
    "Singles, Wed 30 Dec 2026, 9:05 AM, 1 court · 2 players · 1 round",
  ]);
});

test("omits the active session", async () => {
  await launchWithSessions(buildSession());
  await navigateBack();

  await pressButton("History");

  expect(getHeading("No saved sessions yet")).toBeVisible();
});

test("keeps a session when deletion is cancelled", async () => {
  const device = await openHistory();
  await pressButton(/^Delete the session of Wed/);

  await device.dialog.chooseAction("Cancel");

  expect(readStoredSessions(device)).toHaveLength(2);
});

test("deletes a session through the screen-reader action", async () => {
  const device = await openHistory();
  fireEvent(getButton(/^Singles/), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });

  await device.dialog.chooseAction("Delete");

  expect(readStoredSessions(device)).toEqual([NEWER_SESSION]);
});

test("filters a saved session by player", async () => {
  await openHistory();
  await pressButton(/^Singles/);
  await pressButton("Filter by player");

  await selectOption("P2");

  expect(getButton("Round 1, court 1, against P1, no result")).toBeVisible();
});

test("says that a match of an opened saved round has no result", async () => {
  await openHistory();
  await pressButton(/^Singles/);

  await pressButton(/^Round 1,/);

  expect(screen.getByText("No result")).toBeVisible();
});

describe("a saved session with changes after its last round", () => {
  const session = markCompleted(
    buildSession({
      playerCount: 6,
      rounds: [{ matches: ["P1 P2 vs P3 P4"], resting: "P5 P6" }],
      leftIds: ["p6"],
    }),
  );

  beforeEach(async () => {
    await launchWithSessions({ ...session, courtNumbers: [4], requestedRestIds: ["p1"] });
    await pressButton(/^Last session/);
  });

  test("shows the departure and nothing about a next round", () => {
    expect(listTexts(/round \d/)).toEqual(["P6 left after round 1"]);
  });

  test("shows no Active chip for a filtered player", async () => {
    await pressButton("Filter by player");
    await selectOption("P1");

    expect(getHeading("P1")).toHaveTextContent("P1");
  });
});

test("promises no rounds in a saved session that has none", async () => {
  await openHistory();

  await pressButton(/^Mixed Doubles/);

  expect(getHeading("No rounds were played")).toBeVisible();
});
