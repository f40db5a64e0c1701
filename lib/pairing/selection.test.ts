import { selectPlayers } from "./selection";

function createPlayers(...overrides: object[]) {
  return overrides.map((override, index) => ({
    index,
    gender: null,
    played: 0,
    rested: 0,
    restStreak: 0,
    ...override,
  }));
}

test("selects a player who rested last round before one with a higher rest count", () => {
  const players = createPlayers({ rested: 5 }, { rested: 1, restStreak: 1 });

  expect(selectPlayers(players, 1).tiedIndexes).toEqual([1]);
});

test("selects the higher rest count before the lower played count", () => {
  const players = createPlayers({ rested: 1, played: 0 }, { rested: 2, played: 9 });

  expect(selectPlayers(players, 1).tiedIndexes).toEqual([1]);
});

test("selects the lower played count between equal rest counts", () => {
  const players = createPlayers({ played: 3 }, { played: 2 });

  expect(selectPlayers(players, 1).tiedIndexes).toEqual([1]);
});

test("leaves the remaining slots open to all tied players", () => {
  const players = createPlayers({}, { rested: 1 }, {}, { played: 1 });

  expect(selectPlayers(players, 2)).toEqual({
    requiredIndexes: [1],
    tiedIndexes: [0, 2],
    openSlotCount: 1,
  });
});
