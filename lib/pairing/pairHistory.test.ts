import { applyRounds, buildRequest } from "@/test/pairingRequests";

import { countPartnerships } from "./pairHistory";

const FIRST_REQUEST = buildRequest({ playerCount: 5, fixedPairs: [[0, 1]] });

test("counts no team that holds a member of a fixed pair", () => {
  const { pairHistory, mode, players, fixedPairs } = applyRounds(
    FIRST_REQUEST,
    "0 1 vs 2 3",
    "0 4 vs 2 3",
  );

  expect(countPartnerships(pairHistory.partnerCount, mode, players, fixedPairs)).toEqual({
    playedCount: 1,
    possibleCount: 3,
  });
});

test("resets partners once the players outside fixed pairs have all been partners", () => {
  const { pairHistory } = applyRounds(FIRST_REQUEST, "0 1 vs 2 3", "0 1 vs 2 4", "0 1 vs 3 4");

  expect(pairHistory.partnerResetCount).toBe(1);
});
