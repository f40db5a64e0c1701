import { screen } from "@testing-library/react-native";

import { launchApp, readStoredSessions, restartApp } from "../launchApp";
import { listNotices } from "../screenQueries";
import {
  advanceTime,
  changePlayers,
  playRounds,
  pressButton,
  selectOption,
  startNewSession,
} from "../userActions";

async function generateRound(roundNumber: number, playerCount: number) {
  const device = await launchApp();
  await startNewSession("Doubles", 1, playerCount);
  await playRounds(roundNumber - 1);
  await pressButton(/^Generate/);
  return device;
}

test("says when the new matches repeat more partners", async () => {
  await generateRound(3, 4);

  await pressButton("Regenerate");

  expect(listNotices()).toEqual([
    "These matches repeat 2 more partnerships than an earlier option.",
  ]);
});

test("says when it returns to the first matches", async () => {
  await generateRound(1, 4);

  await pressButton("Regenerate", 3);

  expect(listNotices()).toEqual([expect.stringContaining("the first matches again")]);
});

describe("for a round over two minutes old", () => {
  test.each([
    { action: "Regenerate", isReplaced: true },
    { action: "Cancel", isReplaced: false },
  ])("asks first, and applies $action", async ({ action, isReplaced }) => {
    const { dialog, store } = await generateRound(1, 4);
    const previousValue = store.value;
    await advanceTime(121_000);

    await pressButton("Regenerate");
    await dialog.chooseAction(action);

    expect(store.value !== previousValue).toBe(isReplaced);
  });
});

test("asks first after a swap and a restart", async () => {
  const device = await generateRound(1, 5);
  await pressButton("Swap a player from court 1");
  await selectOption(screen.getAllByRole("radio")[0].props.accessibilityLabel);
  await pressButton(/Next in line/);
  await restartApp(device);

  await pressButton("Regenerate");

  expect(device.dialog.requests[0].message).toMatch(/^You swapped players/);
});

describe("after a departure and the removal of the following round", () => {
  async function removeFollowingRound() {
    const device = await generateRound(1, 6);
    await pressButton("Generate Next Round");
    await device.dialog.chooseAction("Generate anyway");
    const [restingId] = readStoredSessions(device)[0].rounds[1].restingIds;
    await changePlayers(`Mark ${restingId.toUpperCase()} left`);
    await pressButton("Remove round 2");
    await device.dialog.chooseAction("Remove");
    return device;
  }

  test("is not suggested", async () => {
    await removeFollowingRound();

    expect(listNotices()).toEqual(["Changes apply from the next round."]);
  });

  test("asks first", async () => {
    const { dialog } = await removeFollowingRound();

    await pressButton("Regenerate");

    expect(dialog.requests.at(-1)?.message).toMatch(/^A later round was removed/);
  });
});
