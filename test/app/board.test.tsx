import { buildSession } from "../buildSession";
import { launchWithSessions } from "../launchApp";
import { SAMPLE_PEOPLE } from "../sampleNames";
import { getHeading, listButtonLabels, listLabels } from "../screenQueries";
import { navigateBack, pressButton } from "../userActions";

const SESSION = buildSession({
  mode: "singles",
  courtCount: 2,
  namedPlayers: SAMPLE_PEOPLE.slice(0, 6),
  rounds: [{ matches: ["P1 vs P2", "P3 vs P4"], resting: "P5" }],
  leftIds: ["p4", "p6"],
});

async function openBoard() {
  const device = await launchWithSessions(SESSION);
  await pressButton("Board");
  return device;
}

test("lists the players of the round from A to Z with their court", async () => {
  await openBoard();

  expect(listLabels(/: /)).toEqual([
    "Bram: Rest",
    "Imre Nagy: Court 2",
    "Lale: Left",
    "Osk: Court 1",
    "Tova: Court 1",
  ]);
});

test("shows the round number and no control", async () => {
  await openBoard();

  expect(getHeading("Round 1")).toBeVisible();
  expect(listButtonLabels()).toEqual([]);
});

test("holds the wake lock while it is showing", async () => {
  const { acquireWakeLock, releaseWakeLock } = await openBoard();

  expect([acquireWakeLock.mock.calls.length, releaseWakeLock.mock.calls.length]).toEqual([1, 0]);
});

test("releases the wake lock on return to Round", async () => {
  const { acquireWakeLock, releaseWakeLock } = await openBoard();

  await navigateBack();

  expect([acquireWakeLock.mock.calls.length, releaseWakeLock.mock.calls.length]).toEqual([1, 1]);
});
