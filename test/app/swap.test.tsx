import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, listButtonLabels, listLabels, listNotices } from "../screenQueries";
import { pressButton, pressButtons, pressWin, selectOption } from "../userActions";

// In round 2, P14 has rested once before and P13 has not. P15 arrived after it was generated.
const SESSION = buildSession({
  courtCount: 3,
  playerCount: 15,
  rounds: [
    {
      matches: ["P1 P2 beat P3 P4", "P5 P6 beat P7 P8", "P9 P10 beat P11 P13"],
      resting: "P12 P14",
    },
    { matches: ["P1 P2 vs P3 P12", "P5 P6 beat P7 P8", "P9 P10 vs P11 P4"], resting: "P13 P14" },
  ],
});
const ROUND = SESSION.rounds[1];

async function choosePlayer(label: string, session = SESSION) {
  const device = await launchWithSessions(session);
  await pressButton("Swap a player from court 1");
  await selectOption(label);
  return device;
}

test("offers substitutes in the selection order, then players on courts with no result", async () => {
  await choosePlayer("P1");

  expect(listButtonLabels(/^P\d+,/)).toEqual([
    "P14, Next in line",
    "P15, Waiting",
    "P13, Resting",
    "P3, Court 1",
    "P4, Court 3",
    "P9, Court 3",
    "P10, Court 3",
    "P11, Court 3",
    "P12, Court 1",
  ]);
});

test("offers a player who asked to sit out last", async () => {
  await choosePlayer("P1", {
    ...SESSION,
    rounds: [SESSION.rounds[0], { ...ROUND, requestedRestIds: ["p14"] }],
  });

  expect(listButtonLabels(/^P1[345],/)).toEqual([
    "P15, Next in line",
    "P13, Resting",
    "P14, Sitting out",
  ]);
});

test("offers only the same gender in Mixed Doubles", async () => {
  const rounds = [{ matches: ["P1 P4 vs P2 P5"], resting: "P3 P6" }];

  await choosePlayer("P4 (woman)", buildSession({ mode: "mixed", playerCount: 6, rounds }));

  expect(listButtonLabels(/^P\d+,/)).toEqual(["P6, Next in line", "P5, Court 1"]);
});

test("is disabled on a court with a result", async () => {
  await launchWithSessions(SESSION);

  expect(getButton("Swap a player from court 2")).toBeDisabled();
});

test("exchanges players between two courts", async () => {
  await choosePlayer("P1");

  await pressButton("P9, Court 3");

  expect(listButtonLabels(/P[19] /)).toEqual([
    "P2 and P9 win on court 1",
    "P1 and P10 win on court 3",
  ]);
});

describe("a substitution", () => {
  async function substitutePlayer() {
    const device = await choosePlayer("P12");
    await pressButton("P14, Next in line");
    return device;
  }

  test("changes one court and keeps the others with their results", async () => {
    const device = await substitutePlayer();

    expect(readStoredSessions(device)[0].rounds[1].matches).toEqual([
      { ...ROUND.matches[0], sideB: ["p3", "p14"] },
      ...ROUND.matches.slice(1),
    ]);
  });

  test("rests the player who comes off", async () => {
    await substitutePlayer();

    expect(listLabels(/^Resting:/)).toEqual(["Resting: P12 and P13"]);
  });

  test("is given as the cause of a consecutive rest", async () => {
    await substitutePlayer();

    expect(listNotices()).toContain("P12 rests twice in a row because of a swap.");
  });

  test("shows in Round History", async () => {
    await substitutePlayer();

    await pressButton("Rounds");

    expect(listLabels(/^Swapped:/)).toEqual(["Swapped: P12 and P14"]);
  });

  test("can be undone without losing a later result on another court", async () => {
    const device = await substitutePlayer();
    await pressWin(3, "B");

    await pressButton("Undo swap");

    expect(readStoredSessions(device)[0].rounds[1]).toEqual({
      ...ROUND,
      matches: [...ROUND.matches.slice(0, 2), { ...ROUND.matches[2], winner: "B" }],
    });
  });

  test("cannot be undone once its court has a result", async () => {
    await substitutePlayer();

    await pressWin(1, "A");

    expect(getButton("Undo swap")).toBeDisabled();
  });
});

describe("Mark left on a court with no result", () => {
  async function markLeftAndChoose(actionLabel: string) {
    const device = await launchWithSessions(SESSION);
    await pressButtons("Players", "Mark P1 left");
    await device.dialog.chooseAction(actionLabel);
    await pressButton("Close");
    return device;
  }

  test("brings the fairest substitute on", async () => {
    await markLeftAndChoose("Substitute");

    expect(getButton("P2 and P14 win on court 1")).toBeVisible();
  });

  test("takes the player out of the round", async () => {
    await markLeftAndChoose("Substitute");

    expect(listLabels(/^Resting:/)).toEqual(["Resting: P13"]);
  });

  test("keeps the round when the substitute is declined", async () => {
    expect(readStoredSessions(await markLeftAndChoose("Cancel"))[0].rounds[1]).toEqual(ROUND);
  });

  test("marks the player on the court when the substitute is declined", async () => {
    await markLeftAndChoose("Cancel");

    expect(screen.getByText("Left")).toBeVisible();
  });
});
