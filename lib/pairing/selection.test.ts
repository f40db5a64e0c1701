import times from "lodash/times";

import { createPairingPlayer } from "./participation";
import { selectPlayers } from "./selection";
import type { PairingPlayer } from "./types";

/** The first players take `overrides`, and the others have no history. */
function createPlayers(playerCount: number, ...overrides: Partial<PairingPlayer>[]) {
  return times(playerCount, (index) => ({
    ...createPairingPlayer(index, null),
    ...overrides[index],
  }));
}

describe("the selection order", () => {
  test("selects a player who rested last round before one with a higher rest count", () => {
    const players = createPlayers(2, { rested: 5 }, { rested: 1, restStreak: 1 });

    expect(selectPlayers(players, 1, []).requiredIndexes).toEqual([1]);
  });

  test("selects the higher rest count before the lower played count", () => {
    const players = createPlayers(2, { rested: 1, played: 0 }, { rested: 2, played: 9 });

    expect(selectPlayers(players, 1, []).requiredIndexes).toEqual([1]);
  });

  test("selects the lower played count between equal rest counts", () => {
    const players = createPlayers(2, { played: 3 }, { played: 2 });

    expect(selectPlayers(players, 1, []).requiredIndexes).toEqual([1]);
  });

  test("leaves the remaining slots open to all tied players", () => {
    const players = createPlayers(4, {}, { rested: 1 }, {}, { played: 1 });

    expect(selectPlayers(players, 2, [])).toEqual({
      requiredIndexes: [1],
      tiedIndexes: [0, 2],
      openSlotCount: 1,
    });
  });

  test("skips a player who has a forced rest", () => {
    const players = createPlayers(3, { rested: 2 }, { rested: 1 });

    expect(selectPlayers(players, 1, [0]).requiredIndexes).toEqual([1]);
  });
});

describe("rest spacing", () => {
  test("selects a player after 2 consecutive rests when 3 of 5 rest", () => {
    const players = createPlayers(5, { restStreak: 1 }, { restStreak: 2 }, { restStreak: 1 });

    expect(selectPlayers(players, 2, []).requiredIndexes).toEqual([1]);
  });

  test("selects a player with fewer than 3 games since a rest when 1 of 5 rests", () => {
    const players = createPlayers(
      5,
      { playStreak: 3, hasRestedSinceArrival: true },
      { playStreak: 2, hasRestedSinceArrival: true },
    );

    expect(selectPlayers(players, 4, []).requiredIndexes).toEqual([1]);
  });

  test("rests a player after 5 consecutive games when 1 of 5 rests", () => {
    const players = createPlayers(5, { playStreak: 4 }, { playStreak: 5 });

    expect(selectPlayers(players, 4, []).requiredIndexes).toEqual([0, 2, 3, 4]);
  });

  test("never overrides the selection order", () => {
    const players = createPlayers(5, {}, { playStreak: 9, rested: 1 });

    expect(selectPlayers(players, 4, []).requiredIndexes).toEqual([1]);
  });
});
