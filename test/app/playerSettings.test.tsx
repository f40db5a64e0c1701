import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { createTestDevice, launchApp, launchWithSessions, readStoredSessions } from "../launchApp";
import { SAMPLE_PEOPLE } from "../sampleNames";
import {
  getButton,
  listButtonLabels,
  listCheckboxLabels,
  listLabels,
  listNotices,
} from "../screenQueries";
import { serializeSessions } from "../storedValues";
import {
  openPlayerSettings,
  pressButton,
  pressButtons,
  selectOption,
  submitText,
  toggleCheckboxes,
  typeText,
} from "../userActions";

const SESSION = buildSession({
  mode: "mixed",
  namedPlayers: SAMPLE_PEOPLE.slice(0, 6),
  rounds: [{ matches: ["P1 P2 beat P3 P4"] }, { matches: ["P1 P4 vs P3 P2"] }],
});

describe("renaming", () => {
  test("applies to every round", async () => {
    await launchWithSessions(SESSION);
    await openPlayerSettings("Osk");

    await submitText("Name", "  Oskar   V ");
    await pressButtons("Close", "Close", "Rounds");

    expect(listLabels(/^Court 1: Oskar V \(man\)/)).toHaveLength(2);
  });

  test.each([
    ["tova", "already on the list"],
    ["P9", "how unnamed players are shown"],
  ])("refuses %j", async (name, expectedMessage) => {
    await launchWithSessions(SESSION);
    await openPlayerSettings("Osk");

    await typeText("Name", name);

    expect(getButton("Save")).toBeDisabled();
    expect(listNotices()).toEqual([expect.stringContaining(expectedMessage)]);
  });

  test("restores the automatic label for an empty name", async () => {
    const device = await launchWithSessions(SESSION);
    await openPlayerSettings("Osk");

    await submitText("Name", "");

    expect(readStoredSessions(device)[0].players[0].label).toBe("P1");
  });

  test("offers to save a typed name on Close", async () => {
    const { dialog } = await launchWithSessions(SESSION);
    await openPlayerSettings("Osk");
    await typeText("Name", "Oskar");

    await pressButton("Close");
    await dialog.chooseAction("Save");

    expect(getButton("Mark Oskar left")).toBeVisible();
  });
});

describe("a player who is in no round", () => {
  test("can have their gender corrected", async () => {
    await launchWithSessions(SESSION);
    await openPlayerSettings("Bram");

    await selectOption("Woman");
    await pressButton("Close");

    expect(screen.getByText("Active: 2 men, 4 women")).toBeVisible();
  });

  test("frees one of the 40 places when removed", async () => {
    const device = await launchWithSessions(buildSession({ playerCount: 40 }));
    await openPlayerSettings("P7");

    await pressButtons("Remove from this session", "Add late arrival");

    expect(
      readStoredSessions(device)[0]
        .players.slice(38)
        .map(({ label }) => label),
    ).toEqual(["P40", "P7"]);
  });
});

test("offers neither removal nor a gender for a player who is in a round", async () => {
  await launchWithSessions(SESSION);

  await openPlayerSettings("Osk");

  expect(listButtonLabels().sort()).toEqual(["Close", "Save"]);
  expect(screen.queryByRole("radio", { name: "Woman" })).toBeNull();
});

describe("Add late arrival in a session with names", () => {
  async function openLateArrivals() {
    const device = await launchApp(
      createTestDevice(serializeSessions([SESSION], SAMPLE_PEOPLE.slice(0, 8))),
    );
    await pressButtons("Players", "Add late arrival");
    return device;
  }

  test("offers the regulars who are not in the session", async () => {
    await openLateArrivals();

    expect(listCheckboxLabels()).toEqual(["Mark", "Zélie"]);
  });

  test("adds a regular and a typed name together", async () => {
    await openLateArrivals();
    await toggleCheckboxes("Mark");
    await submitText("Type or paste names", "Ida");
    await selectOption("Ida is a woman");

    await pressButton("Add 2 players");

    expect(listButtonLabels(/^(Ida|Mark) \(/)).toEqual([
      "Ida (woman), Waiting, Played 0 · Rested 0",
      "Mark (man), Waiting, Played 0 · Rested 0",
    ]);
  });

  test("requires each gender in Mixed Doubles", async () => {
    await openLateArrivals();

    await submitText("Type or paste names", "Ida");

    expect(getButton("Add 1 player")).toBeDisabled();
  });

  test("can add an unnamed player", async () => {
    const { dialog } = await openLateArrivals();

    await pressButton("Add an unnamed player");
    await dialog.chooseAction("Man");

    expect(getButton("Mark P7 left")).toBeVisible();
  });
});
