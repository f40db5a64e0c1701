import { act, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import { Grid } from "@/components/ui/Grid";

import { buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, getHeading, listNotices, listTexts } from "../screenQueries";
import { SessionDriver } from "../SessionDriver";
import { doubleTapButton, navigateBack, pressButton, pressWin } from "../userActions";

const SESSION = buildSession({
  courtCount: 2,
  playerCount: 10,
  rounds: [{ matches: ["P1 P2 vs P3 P4", "P5 P6 vs P7 P8"], resting: "P9 P10" }],
});

test("shows the mode, the courts in use and the resting players", async () => {
  await launchWithSessions(SESSION);

  expect(getButton(/^2 of 2 courts, Doubles · 2 resting/)).toBeVisible();
  expect(screen.getByLabelText("Resting: P9 and P10")).toBeVisible();
});

describe("6 players on 4 courts", () => {
  beforeEach(() => launchWithSessions(buildSession({ courtCount: 4, playerCount: 6 })));

  test("use 1 of 4 courts on Round", () => {
    expect(screen.getByText("1 of 4 courts")).toBeVisible();
  });

  test("use 1 of 4 courts on Home", async () => {
    await navigateBack();

    expect(screen.getByText("Doubles · 1 of 4 courts · 6 players")).toBeVisible();
  });
});

test.each([
  { width: 390, expectedColumnCount: 1 },
  { width: 820, expectedColumnCount: 2 },
])(
  "has $expectedColumnCount columns of courts at $width dp",
  async ({ width, expectedColumnCount }) => {
    await launchWithSessions(SESSION);

    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), width } }));

    expect(screen.UNSAFE_getByType(Grid).props.columnCount).toBe(expectedColumnCount);
  },
);

test("gives the reason when Remove round is disabled", async () => {
  await launchWithSessions(SESSION);

  await pressWin(1, "A");

  expect(screen.getByText("To remove or regenerate this round, undo its results.")).toBeVisible();
});

describe("Win", () => {
  test("moves the result to the other side", async () => {
    await launchWithSessions(SESSION);
    await pressButton("P5 and P6 win on court 2");

    await pressButton("P7 and P8 win on court 2");

    expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(
      "P7 and P8 win on court 2",
    );
  });

  test("enables Regenerate again when the only result is undone", async () => {
    await launchWithSessions(SESSION);

    await pressButton("P1 and P2 win on court 1", 2);

    expect(getButton("Regenerate")).toBeEnabled();
  });

  test("re-renders one court card", async () => {
    await launchWithSessions(SESSION);
    // React gives a host element a new props object each time that it is rendered.
    const getCardProps = () => ["Court 1", "Court 2"].map((name) => getHeading(name).props);
    const previousProps = getCardProps();

    await pressWin(2, "A");

    expect(getCardProps().map((props, index) => props !== previousProps[index])).toEqual([
      false,
      true,
    ]);
  });
});

describe("Generate", () => {
  test("keeps the round when the unscored-match dialog is cancelled", async () => {
    const { dialog } = await launchWithSessions(SESSION);
    await pressButton("Generate Next Round");

    await dialog.chooseAction("Cancel");

    expect(getHeading("Round 1")).toBeVisible();
  });

  test("leaves matches unscored after confirmation", async () => {
    const device = await launchWithSessions(SESSION);
    await pressButton("Generate Next Round");

    await device.dialog.chooseAction("Generate anyway");

    expect(readStoredSessions(device)[0].rounds).toEqual([
      SESSION.rounds[0],
      expect.objectContaining({ number: 2 }),
    ]);
  });

  test("opens one dialog on a double tap", async () => {
    const { dialog } = await launchWithSessions(SESSION);

    await doubleTapButton("Generate Next Round");

    expect(dialog.requests).toMatchObject([{ title: "2 matches in round 1 have no result" }]);
  });

  test("adds one round on a double tap", async () => {
    const device = await launchWithSessions(buildSession());

    await doubleTapButton("Generate First Round");

    expect(readStoredSessions(device)[0].rounds).toHaveLength(1);
  });

  test("scrolls to the top", async () => {
    await launchWithSessions(new SessionDriver().generateScoredRounds(1).session);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton("Generate Next Round");

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  test("announces the new round", async () => {
    const { announceMessage } = await launchWithSessions(buildSession());

    await pressButton("Generate First Round");

    expect(announceMessage).toHaveBeenCalledWith("Round 1 is ready");
  });

  test("is disabled with the reason when too few players are active", async () => {
    await launchWithSessions(buildSession({ leftIds: ["p1", "p2"] }));

    expect(getButton("Generate First Round")).toBeDisabled();
    expect(listNotices()).toEqual(["Next round has 2 players: two more players are needed."]);
  });

  test("is disabled with the reason at 200 rounds", async () => {
    await launchWithSessions(new SessionDriver({ mode: "singles" }).generateRounds(200).session);

    expect(getButton("Generate Next Round")).toBeDisabled();
    expect(listNotices()).toEqual([expect.stringContaining("at most 200 rounds")]);
  });
});

describe("notes", () => {
  test("give the reason when Regenerate has no alternative", async () => {
    await launchWithSessions(
      buildSession({ mode: "singles", rounds: [{ matches: ["P1 vs P2"] }] }),
    );

    expect(getButton("Regenerate")).toBeDisabled();
    expect(screen.getByText("No other fair match-up exists this round.")).toBeVisible();
  });

  test("name the players who rest twice in a row, and the cause", async () => {
    const rounds = [
      { matches: ["P1 vs P2"], resting: "P3 P4 P5" },
      { matches: ["P3 vs P4"], resting: "P1 P2 P5" },
    ];

    await launchWithSessions(buildSession({ mode: "singles", playerCount: 5, rounds }));

    expect(listNotices()).toEqual([
      "P5 rests twice in a row: 3 players rested last round and only 2 can play.",
    ]);
  });

  test("count a third rest in a row", async () => {
    const rounds = [
      { matches: ["P1 vs P2"], resting: "P3 P4 P5 P6 P7" },
      { matches: ["P3 vs P4"], resting: "P1 P2 P5 P6 P7" },
      { matches: ["P5 vs P6"], resting: "P1 P2 P3 P4 P7" },
    ];

    await launchWithSessions(buildSession({ mode: "singles", playerCount: 7, rounds }));

    expect(listNotices()).toEqual([
      expect.stringMatching(/^P1 and P2 rest twice in a row; P7 rests 3 times in a row:/),
    ]);
  });

  test.each([
    { playerCount: 20, expected: ["10 of 190 partnerships played"] },
    { playerCount: 23, expected: [] },
  ])("show $expected for $playerCount players on 5 courts", async ({ playerCount, expected }) => {
    await launchWithSessions(
      new SessionDriver({ courtCount: 5, playerCount }).generateRounds(1).session,
    );

    expect(listTexts(/partner/)).toEqual(expected);
  });

  test("say for one gender that exactly half rest", async () => {
    await launchWithSessions(buildSession({ mode: "mixed", playerCount: 8, leftIds: ["p8"] }));

    expect(listNotices()).toEqual([
      "Exactly half the men rest in the coming rounds, so the same two groups take turns. A swap would mix them.",
    ]);
  });

  test("are announced", async () => {
    const { announceMessage } = await launchWithSessions(
      buildSession({ courtCount: 2, playerCount: 7 }),
    );

    expect(announceMessage).toHaveBeenCalledWith(
      "Next round has 7 players: one more player opens court 2.",
    );
  });

  test.each([
    { mode: "singles", roundCount: 1, expected: [] },
    { mode: "mixed", roundCount: 1, expected: ["2 of 4 partnerships played"] },
    {
      mode: "doubles",
      roundCount: 3,
      expected: ["6 of 6 partnerships played", "A new partner cycle starts next round."],
    },
    {
      mode: "doubles",
      roundCount: 4,
      expected: ["2 of 6 partnerships played", "A new partner cycle started this round."],
    },
  ] as const)(
    "show the partnership progress of $mode in round $roundCount",
    async ({ mode, roundCount, expected }) => {
      await launchWithSessions(new SessionDriver({ mode }).generateRounds(roundCount).session);

      expect(listTexts(/partner/)).toEqual(expected);
    },
  );
});
