import { screen } from "@testing-library/react-native";

import { buildSession, markCompleted } from "../buildSession";
import {
  createTestDevice,
  launchApp,
  launchWithSessions,
  readStoredRegulars,
  readStoredSessions,
  restartApp,
} from "../launchApp";
import { SAMPLE_PEOPLE } from "../sampleNames";
import { getButton, getHeading, listCheckboxLabels, listNotices } from "../screenQueries";
import { serializeSessions } from "../storedValues";
import {
  navigateBack,
  pressButton,
  pressButtons,
  submitText,
  toggleCheckboxes,
  typeText,
} from "../userActions";

const SAVED_SESSION = markCompleted(
  buildSession({
    mode: "mixed",
    courtCount: 2,
    preferredCourtNumbers: [3, 7],
    namedPlayers: SAMPLE_PEOPLE.slice(0, 8),
    playerCount: 10,
    fixedPairLabels: [
      ["Osk", "Tova"],
      ["Lale", "P9"],
    ],
    leftIds: ["p3"],
  }),
);

async function openRegulars(regulars = SAMPLE_PEOPLE.slice(0, 8)) {
  const device = await launchApp(createTestDevice(serializeSessions([SAVED_SESSION], regulars)));
  await pressButtons("New session", /^Names/);
  return device;
}

test("remembers the names of a discarded session", async () => {
  const device = await launchApp();
  await pressButtons("New session", /^Names/);
  await submitText("Type or paste names", "Tova, Osk, Imre, Lale");
  await pressButtons("Done", "Start", "End session");
  await device.dialog.chooseAction("Discard");

  await restartApp(device);
  await pressButtons("New session", /^Names/);

  expect(listCheckboxLabels(false)).toEqual(["Imre", "Lale", "Osk", "Tova"]);
});

test("searches ignoring case and accents", async () => {
  await openRegulars();

  await typeText("Search regulars", "ZELI");

  expect(listCheckboxLabels()).toEqual(["Zélie"]);
});

test("counts the ticked regulars as the players", async () => {
  await openRegulars();

  await toggleCheckboxes("Osk", "Tova", "Lale", "Bram", "Tova");
  await pressButton("Done");

  expect(screen.getByLabelText("Players: 3")).toBeVisible();
});

test("refuses a 41st regular with a message on its row", async () => {
  await openRegulars([{ label: "Ida", gender: null }]);
  await submitText(
    "Type or paste names",
    SAMPLE_PEOPLE.map(({ label }) => `- ${label}`).join("\n"),
  );
  await typeText("Search regulars", "Ida");

  await toggleCheckboxes("Ida");

  expect(listCheckboxLabels(false)).toEqual(["Ida"]);
  expect(listNotices()).toEqual(["A session holds at most 40 players."]);
});

describe("editing a ticked regular", () => {
  async function editRegular() {
    const device = await openRegulars();
    await toggleCheckboxes("Osk", "Tova");
    await pressButton("Edit Osk");
    return device;
  }

  test("renames them in the selection", async () => {
    await editRegular();

    await submitText("Name", "Oskar");

    expect(listCheckboxLabels(true)).toEqual(["Oskar", "Tova"]);
  });

  test("leaves History unchanged", async () => {
    const device = await editRegular();

    await submitText("Name", "Oskar");

    expect(readStoredRegulars(device)).toContainEqual({ label: "Oskar", gender: "M" });
    expect(readStoredSessions(device)).toEqual([SAVED_SESSION]);
  });

  test("refuses the name of another regular", async () => {
    await editRegular();

    await submitText("Name", "bram");

    expect(listNotices()).toEqual([expect.stringContaining("already on the list")]);
  });

  test("removes them from the list", async () => {
    await editRegular();

    await pressButton("Remove from regulars");

    expect(screen.getByText("Regulars · 1 of 7 ticked")).toBeVisible();
  });
});

describe("Play again", () => {
  test("reaches round 1 from Home in three taps", async () => {
    await launchWithSessions(SAVED_SESSION);

    await pressButtons("Play again", "Start", "Generate First Round");

    expect(getHeading("Round 1")).toBeVisible();
  });

  test("keeps the mode, courts, players and fixed pairs", async () => {
    const device = await launchWithSessions(SAVED_SESSION);

    await pressButtons("Play again", "Start");

    expect(readStoredSessions(device)[1]).toMatchObject({
      mode: "mixed",
      courtNumbers: [3, 7],
      players: SAVED_SESSION.players.map((player) => ({ ...player, status: "active" })),
      fixedPairs: [
        ["p1", "p2"],
        ["p4", "p9"],
      ],
    });
  });

  test("from a saved session leaves only Home below Round", async () => {
    await launchWithSessions(SAVED_SESSION);
    await pressButtons("History", /^Mixed Doubles/, "Play again", "Start");

    await navigateBack();

    expect(getButton("Resume session")).toBeVisible();
  });
});
