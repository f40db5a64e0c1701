import { screen } from "@testing-library/react-native";
import countBy from "lodash/countBy";

import { launchApp, readStoredSessions, restartApp } from "../launchApp";
import {
  getButton,
  getHeading,
  getWinButton,
  listButtonLabels,
  listLabels,
} from "../screenQueries";
import { listMatchKeys } from "../sessionQueries";
import {
  changePlayers,
  fillInSetup,
  navigateBack,
  playRounds,
  pressButton,
  pressWin,
  selectOption,
  startNewSession,
} from "../userActions";

/** Each player's played, rested, wins and losses, as the Stats screen reads them out. */
async function readPlayerCounters() {
  await pressButton("Stats");
  const rows = listLabels(/^P\d+.*: played/).map((row) => row.split(", win %")[0]);
  await navigateBack();
  return rows;
}

test("1. a fresh install shows only New session and an empty history", async () => {
  await launchApp();

  expect(listButtonLabels()).toEqual(["New session"]);
  expect(screen.getByText("No saved sessions yet")).toBeVisible();
});

describe("2. Doubles on 2 courts", () => {
  test("defaults to 8 players", async () => {
    await launchApp();

    await pressButton("New session");

    expect(screen.getByRole("radio", { name: "Doubles" })).toBeChecked();
    expect(listLabels(/^(Courts|Players): /)).toEqual(["Courts: 2", "Players: 8"]);
  });

  test("creates 10 players", async () => {
    await launchApp();

    await startNewSession("Doubles", 2, 10);

    expect(
      screen.getByLabelText("Players: P1, P2, P3, P4, P5, P6, P7, P8, P9 and P10"),
    ).toBeVisible();
  });

  test("offers the first round after Start", async () => {
    await launchApp();

    await startNewSession("Doubles", 2, 10);

    expect(getButton("Generate First Round")).toBeEnabled();
  });
});

test("3. Mixed Doubles with 9 players blocks Start with an even-count message", async () => {
  await launchApp();

  await fillInSetup("Mixed Doubles", 2, 9);

  expect(getButton("Start")).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Mixed Doubles needs an even number of players.",
  );
});

describe("4. in 6 rounds of three singles players", () => {
  async function playAndListRestingIds() {
    const device = await launchApp();
    await startNewSession("Singles", 1, 3);
    await playRounds(6);
    return readStoredSessions(device)[0].rounds.flatMap((round) => round.restingIds);
  }

  test("nobody rests twice in a row", async () => {
    const restingIds = await playAndListRestingIds();

    expect(restingIds.filter((id, index) => id !== restingIds[index - 1])).toHaveLength(6);
  });

  test("the rest counts are equal", async () => {
    expect(countBy(await playAndListRestingIds())).toEqual({ p1: 2, p2: 2, p3: 2 });
  });
});

test("5. four doubles players play all 3 partner splits in 3 rounds", async () => {
  const device = await launchApp();
  await startNewSession("Doubles", 1, 4);

  await playRounds(3);

  expect(readStoredSessions(device)[0].rounds.flatMap(listMatchKeys).sort()).toEqual([
    "p1+p2 vs p3+p4",
    "p1+p3 vs p2+p4",
    "p1+p4 vs p2+p3",
  ]);
});

describe("6. Regenerate", () => {
  async function generateSecondRound() {
    const device = await launchApp();
    await startNewSession("Doubles", 2, 10);
    await playRounds(1);
    await pressButton("Generate Next Round");
    return device;
  }

  test("changes the layout", async () => {
    const device = await generateSecondRound();
    const originalKeys = listMatchKeys(readStoredSessions(device)[0].rounds[1]);

    await pressButton("Regenerate");

    expect(listMatchKeys(readStoredSessions(device)[0].rounds[1])).not.toEqual(originalKeys);
  });

  test("keeps the round number", async () => {
    await generateSecondRound();

    await pressButton("Regenerate");

    expect(getHeading("Round 2")).toBeVisible();
  });

  test("keeps the counters", async () => {
    await generateSecondRound();
    const expectedCounters = await readPlayerCounters();

    await pressButton("Regenerate");

    expect(expectedCounters).toHaveLength(10);
    expect(await readPlayerCounters()).toEqual(expectedCounters);
  });

  test("is disabled after a Win", async () => {
    await generateSecondRound();

    await pressWin(1, "A");

    expect(getButton("Regenerate")).toBeDisabled();
  });
});

describe("7. Win", () => {
  beforeEach(async () => {
    await launchApp();
    await startNewSession("Singles", 1, 2);
    await pressButton("Generate First Round");
    await pressButton("P1 wins on court 1");
  });

  test("updates the totals", async () => {
    expect(await readPlayerCounters()).toEqual([
      "P1: played 1, rested 0, wins 1, losses 0",
      "P2: played 1, rested 0, wins 0, losses 1",
    ]);
  });

  test("clears the winner on a second tap", async () => {
    await pressButton("P1 wins on court 1");

    expect(getButton("P1 wins on court 1")).not.toBeSelected();
  });

  test("restores the totals on a second tap", async () => {
    await pressButton("P1 wins on court 1");

    expect(await readPlayerCounters()).toEqual([
      "P1: played 1, rested 0, wins 0, losses 0",
      "P2: played 1, rested 0, wins 0, losses 0",
    ]);
  });
});

describe("8. a late arrival", () => {
  beforeEach(async () => {
    await launchApp();
    await startNewSession("Doubles", 1, 4);
    await playRounds(1);
    await pressButton("Players");
    await pressButton("Add late arrival");
  });

  test("appears in Players", () => {
    expect(getButton("Mark P5 left")).toBeVisible();
  });

  test("plays in the next round", async () => {
    await pressButton("Close");

    await pressButton("Generate Next Round");

    expect(getButton(/P5 win on court 1/)).toBeVisible();
  });
});

describe("9. a player who left", () => {
  async function playWithDeparture() {
    const device = await launchApp();
    await startNewSession("Doubles", 2, 8);
    await playRounds(2);
    await changePlayers("Mark P3 left");
    await playRounds(3);
    return device;
  }

  test("is in no later round", async () => {
    const { rounds } = readStoredSessions(await playWithDeparture())[0];

    expect(rounds.map((round) => JSON.stringify(round).includes('"p3"'))).toEqual([
      true,
      true,
      false,
      false,
      false,
    ]);
  });

  test("keeps their stats", async () => {
    await playWithDeparture();

    expect(await readPlayerCounters()).toContainEqual(
      expect.stringMatching(/^P3, left: played 2, rested 0/),
    );
  });
});

test("10. a restart during round 3 reopens it with its results", async () => {
  const device = await launchApp();
  await startNewSession("Doubles", 2, 10);
  await playRounds(2);
  await pressButton("Generate Next Round");
  await pressWin(2, "B");
  const expectedLabels = listButtonLabels(/on court/);

  await restartApp(device);

  expect(getHeading("Round 3")).toBeVisible();
  expect(listButtonLabels(/on court/)).toEqual(expectedLabels);
  expect(getWinButton(2, "B")).toBeSelected();
});

describe("11. a saved session", () => {
  async function saveSessionAndOpenHistory() {
    const device = await launchApp();
    await startNewSession("Doubles", 1, 5);
    await playRounds(2);
    await pressButton("End session");
    await device.dialog.chooseAction("Save to history");
    await pressButton("History");
    return device;
  }

  test("is listed in History", async () => {
    await saveSessionAndOpenHistory();

    expect(
      getButton("Doubles, Tue 5 Jan 2027, 6:00 PM, 1 court · 5 players · 2 rounds"),
    ).toBeVisible();
  });

  test("shows its rounds without Win buttons", async () => {
    await saveSessionAndOpenHistory();

    await pressButton(/^Doubles,/);
    await pressButton(/^Round 2,/);

    expect(screen.getByLabelText(/win on court 1$/)).toBeVisible();
    expect(listButtonLabels()).toEqual(["Previous round", "Jump to round", "Next round"]);
  });

  test("shows its stats", async () => {
    await saveSessionAndOpenHistory();

    await pressButton(/^Doubles,/);
    await selectOption("Stats");

    expect(screen.getByLabelText("Matches: 2")).toBeVisible();
  });

  test("is deleted after confirmation", async () => {
    const device = await saveSessionAndOpenHistory();

    await pressButton(/^Delete the session/);
    await device.dialog.chooseAction("Delete");

    expect(screen.getByText("No saved sessions yet")).toBeVisible();
    expect(readStoredSessions(device)).toEqual([]);
  });
});

describe("12. without a network", () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;

  afterEach(() => Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket }));

  test("a full session runs and calls no network API", async () => {
    const accessNetwork = jest.fn(() => {
      throw new Error("network access is not allowed");
    });
    Object.assign(globalThis, {
      fetch: accessNetwork,
      XMLHttpRequest: accessNetwork,
      WebSocket: accessNetwork,
    });

    const device = await launchApp();
    await startNewSession("Doubles", 2, 9);
    await playRounds(2);
    await changePlayers("Add late arrival", "Mark P1 left");
    await playRounds(2);
    await restartApp(device);
    await pressButton("End session");
    await device.dialog.chooseAction("Save to history");
    await pressButton("History");
    await pressButton(/^Doubles,/);
    await selectOption("Stats");

    expect(screen.getByLabelText("Matches: 8")).toBeVisible();
    expect(accessNetwork).not.toHaveBeenCalled();
  });
});
