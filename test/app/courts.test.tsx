import { screen } from "@testing-library/react-native";

import { launchWithSessions } from "../launchApp";
import { listCheckboxLabels, listLabels, listNotices, listTexts } from "../screenQueries";
import { SessionDriver } from "../SessionDriver";
import { pressButton, pressButtons, selectOption, toggleCheckboxes } from "../userActions";

async function openCourts(courtCount: number) {
  const driver = new SessionDriver({ mode: "mixed", courtCount, playerCount: 22 });
  await launchWithSessions(driver.generateScoredRounds(1).session);
  await pressButton(/Change courts$/);
}

describe("losing courts 1 and 2 of 5", () => {
  beforeEach(async () => {
    await openCourts(5);
    await toggleCheckboxes("Court 1", "Court 2");
  });

  test("says how many will play and rest", () => {
    expect(listNotices()).toEqual(["Next round: 12 playing, 10 resting."]);
  });

  test("leaves the current round on its courts", async () => {
    await pressButton("Close");

    expect(screen.getByText("5 courts in use")).toBeVisible();
  });

  test("puts the next round on courts 3, 4 and 5", async () => {
    await pressButtons("Close", "Generate Next Round");

    expect(listLabels(/^Court \d$/)).toEqual(["Court 3", "Court 4", "Court 5"]);
  });

  test("shows in Round History", async () => {
    await pressButtons("Close", "Generate Next Round", "Rounds");

    expect(listTexts(/after round/)).toEqual(["Courts 1 and 2 closed after round 1"]);
  });

  test("shows in the player filter", async () => {
    await pressButtons("Close", "Generate Next Round", "Rounds", "Filter by player");
    await selectOption("P1 (man)");

    expect(listTexts(/after round/)).toEqual(["Courts 1 and 2 closed after round 1"]);
  });
});

test("names an empty court by the venue's number", async () => {
  await openCourts(5);

  await toggleCheckboxes("Court 12");

  expect(listNotices()).toContain(
    "Next round has 11 men and 11 women: one more man and one more woman open court 12.",
  );
});

test.each([
  { courtCount: 1, name: "Court 1", expectedMessage: "A session needs a court" },
  { courtCount: 8, name: "Court 9", expectedMessage: "at most 8 courts" },
])(
  "refuses to toggle $name with $courtCount courts",
  async ({ courtCount, name, expectedMessage }) => {
    await openCourts(courtCount);

    await toggleCheckboxes(name);

    expect(listCheckboxLabels(true)).toHaveLength(courtCount);
    expect(listNotices()).toContainEqual(expect.stringContaining(expectedMessage));
  },
);
