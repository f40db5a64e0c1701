import { fireEvent, screen, within } from "@testing-library/react-native";
import { FlatList, Platform, ScrollView, SectionList } from "react-native";

import { buildFullSizeSession, buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, getHeading, listButtonLabels, listLabels, listTexts } from "../screenQueries";
import { listMatchKeys } from "../sessionQueries";
import { navigateBack, pressButton, pressWin, selectOption } from "../userActions";

const SESSION = buildSession({
  playerCount: 5,
  rounds: [
    { matches: ["P1 P2 beat P3 P4"] },
    { matches: ["P1 P3 lost to P2 P4"] },
    { matches: ["P1 P4 vs P2 P3"] },
    { matches: ["P2 P5 beat P3 P4"] },
    { matches: ["P2 P4 vs P3 P5"], resting: "P1" },
  ],
  leftIds: ["p4"],
});

async function openRoundHistory(session = SESSION) {
  const device = await launchWithSessions(session);
  await pressButton("Rounds");
  return device;
}

async function openRound(roundNumber: number) {
  const device = await openRoundHistory();
  await pressButton(new RegExp(`^Round ${roundNumber},`));
  return device;
}

describe("the list", () => {
  test("has an empty state before round 1", async () => {
    await openRoundHistory(buildSession());

    expect(getHeading("No rounds yet")).toBeVisible();
  });

  test("heads each round with its time and state, newest first", async () => {
    await openRoundHistory();

    expect(listButtonLabels(/^Round \d,/)).toEqual([
      "Round 5, 7:00 PM, current",
      "Round 4, 6:48 PM",
      "Round 3, 6:36 PM, 1 unscored",
      "Round 2, 6:24 PM",
      "Round 1, 6:12 PM",
    ]);
  });

  test("shows lineups, results and resting players", async () => {
    await openRoundHistory();

    expect(listLabels(/^(Court \d|Resting):/)).toEqual([
      "Court 1: P2 and P4, left against P3 and P5, playing",
      "Resting: P1",
      "Court 1: P2 and P5 beat P3 and P4",
      "Court 1: P1 and P4 against P2 and P3, no result",
      "Court 1: P1 and P3 lost to P2 and P4",
      "Court 1: P1 and P2 beat P3 and P4",
    ]);
  });

  test("shows roster changes between the rounds and after the newest", async () => {
    await openRoundHistory();

    expect(listTexts(/^Round [3-5]$|after round/)).toEqual([
      "P4 left after round 5",
      "Round 5",
      "P1 rejoined after round 4",
      "Round 4",
      "P5 joined after round 3",
      "P1 left after round 3",
      "Round 3",
    ]);
  });

  test("pins its headings on iOS only", async () => {
    await openRoundHistory();

    expect(screen.UNSAFE_getByType(SectionList).props.stickySectionHeadersEnabled).toBe(
      Platform.OS === "ios",
    );
  });

  test("marks a new partner cycle between its rounds", async () => {
    await openRoundHistory();

    expect(listTexts(/^Round [34]$|^New partner cycle$/)).toEqual([
      "Round 4",
      "New partner cycle",
      "Round 3",
    ]);
  });

  test("mounts as many rows at first for 200 rounds as for 20", async () => {
    await openRoundHistory(buildFullSizeSession(20));
    const expectedRowCount = screen.getAllByLabelText(/^Court \d:/).length;
    screen.unmount();

    await openRoundHistory(buildFullSizeSession(200));

    expect(listLabels(/^Court \d:/)).toHaveLength(expectedRowCount);
  });
});

describe("the player filter", () => {
  async function filterByPlayer(name: string) {
    await openRoundHistory();
    await pressButton("Filter by player");
    await selectOption(name);
  }

  test("shows one row a round for the player", async () => {
    await filterByPlayer("P1");

    expect(listButtonLabels(/^Round \d,/)).toEqual([
      "Round 5, current, resting",
      "Round 4, away",
      "Round 3, court 1, with P4, against P2 and P3, no result",
      "Round 2, court 1, with P3, against P2 and P4, lost",
      "Round 1, court 1, with P2, against P3 and P4, won",
    ]);
  });

  test("shows the totals of a player who left", async () => {
    await filterByPlayer("P4, left");

    expect(
      screen.getByLabelText("P4, left: played 5, rested 0, wins 1, losses 2, win % 33%, rank 4"),
    ).toBeVisible();
  });

  test("keeps the player's name outside the scrolling list", async () => {
    await filterByPlayer("P1");

    expect(getHeading("P1")).toBeVisible();
    expect(within(screen.UNSAFE_getByType(FlatList)).queryByRole("heading")).toBeNull();
  });

  test("returns to all players", async () => {
    await filterByPlayer("P1");

    await pressButton("All players");

    expect(listLabels(/^Court 1:/)).toHaveLength(5);
  });

  test("stays applied after a round is opened from it", async () => {
    await filterByPlayer("P1");
    await pressButton(/^Round 3,/);
    await pressButton("P1 and P4 win on court 1");

    await navigateBack();

    expect(getButton("Round 3, court 1, with P4, against P2 and P3, won")).toBeVisible();
  });
});

describe("an opened round", () => {
  test("is marked as past", async () => {
    await openRound(2);

    expect(screen.getByText("Past round, not in play · 6:24 PM")).toBeVisible();
  });

  test.each([
    { buttonName: "Previous round", expected: "Round 1 of 5" },
    { buttonName: "Next round", expected: "Round 5 of 5" },
  ])("steps with $buttonName as far as $expected", async ({ buttonName, expected }) => {
    await openRound(3);

    await pressButton(buttonName, 2);

    expect(getHeading(expected)).toBeVisible();
    expect(getButton(buttonName)).toBeDisabled();
  });

  test("jumps to any round", async () => {
    await openRound(4);
    await pressButton("Jump to round");

    await selectOption("Round 1");

    expect(getHeading("Round 1 of 5")).toBeVisible();
  });

  test("opens Jump to round at the selected round", async () => {
    await openRoundHistory(buildFullSizeSession(100));
    await pressButton(/^Round 100,/);
    await pressButton("Jump to round");

    // 20 rows of 56 dp, of which two stay visible above the last.
    fireEvent(screen.getByLabelText("Jump to round"), "layout", {
      nativeEvent: { layout: { height: 20 * 56 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 17 * 56, animated: false });
  });

  test("returns to the current round in one tap", async () => {
    await openRound(2);

    await pressButton("Back to current round");

    expect(getButton("Generate Next Round")).toBeVisible();
  });

  test.each([
    { change: "enters", roundNumber: 3, expected: "wins 2, losses 1" },
    { change: "changes", roundNumber: 2, expected: "wins 2, losses 0" },
    { change: "clears", roundNumber: 1, expected: "wins 0, losses 1" },
  ])("$change a result, and the stats follow", async ({ roundNumber, expected }) => {
    await openRound(roundNumber);

    await pressButton(/^P1 and P\d win/);
    await pressButton("Back to current round");
    await pressButton("Stats");

    expect(listLabels(/^P1:/)).toEqual([expect.stringContaining(expected)]);
  });

  test("keeps every lineup when a result changes", async () => {
    const device = await openRound(2);

    await pressWin(1, "A");

    expect(readStoredSessions(device)[0].rounds.map(listMatchKeys)).toEqual(
      SESSION.rounds.map(listMatchKeys),
    );
  });
});

describe("removing a round", () => {
  test("removes the newest round after confirmation", async () => {
    const device = await openRound(5);
    await pressButton("Remove round 5");

    await device.dialog.chooseAction("Remove");

    expect(getHeading("Round 4")).toBeVisible();
    expect(readStoredSessions(device)[0].rounds.map((round) => round.number)).toEqual([1, 2, 3, 4]);
  });

  test("works from the Round screen", async () => {
    const { dialog } = await launchWithSessions(SESSION);
    await pressButton("Remove round 5");

    await dialog.chooseAction("Remove");

    expect(getHeading("Round 4")).toBeVisible();
  });

  test("keeps the round on Cancel", async () => {
    const device = await openRound(5);
    await pressButton("Remove round 5");

    await device.dialog.chooseAction("Cancel");

    expect(readStoredSessions(device)).toEqual([SESSION]);
  });

  test("is disabled once the round has a result", async () => {
    await openRound(5);

    await pressWin(1, "A");

    expect(getButton("Remove round 5")).toBeDisabled();
  });

  test("is not offered for an earlier unscored round", async () => {
    await openRound(3);

    expect(listButtonLabels(/^Remove/)).toEqual([]);
  });
});
