import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions, readStoredSessions } from "../launchApp";
import { getButton, listLabels, listNotices } from "../screenQueries";
import {
  openPlayerSettings,
  playRounds,
  pressButtons,
  selectOption,
  toggleCheckboxes,
} from "../userActions";

const SESSION = buildSession({
  playerCount: 5,
  rounds: [{ matches: ["P2 P3 beat P4 P5"], resting: "P1" }],
});

async function requestRest(session = SESSION) {
  const device = await launchWithSessions(session);
  await openPlayerSettings("P1");
  await toggleCheckboxes("Sit out next round");
  return device;
}

test("rests the player for one round", async () => {
  const device = await requestRest();
  await pressButtons("Close", "Close");

  await playRounds(2);

  const { rounds } = readStoredSessions(device)[0];
  expect(rounds.map((round) => round.restingIds.includes("p1"))).toEqual([true, true, false]);
});

test("can be cancelled", async () => {
  const device = await requestRest();

  await toggleCheckboxes("Sit out next round");

  expect(readStoredSessions(device)).toEqual([SESSION]);
});

test("is reported as a request, not as a forced consecutive rest", async () => {
  await requestRest();

  await pressButtons("Close", "Close", "Generate Next Round");

  expect(screen.getByText("P1 asked to sit out.")).toBeVisible();
  expect(listNotices()).toEqual([]);
});

test.each([
  { courtCount: 2, expected: "P1 sits out next round, which closes court 2." },
  { courtCount: 1, expected: "P1 sits out next round, which leaves too few players for a match." },
])("says: $expected", async ({ courtCount, expected }) => {
  await requestRest(buildSession({ mode: "mixed", courtCount }));

  expect(listNotices()).toEqual([expected]);
});

test("shows in Round History", async () => {
  await requestRest();

  await pressButtons("Close", "Close", "Generate Next Round", "Rounds");

  expect(listLabels(/^Asked/)).toEqual(["Asked to sit out: P1"]);
});

test("shows in the player filter", async () => {
  await requestRest();

  await pressButtons("Close", "Close", "Generate Next Round", "Rounds", "Filter by player");
  await selectOption("P1");

  expect(getButton("Round 2, current, sitting out")).toBeVisible();
});
