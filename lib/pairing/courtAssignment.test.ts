import { applyRounds, buildRequest, parseMatchups } from "@/test/pairingRequests";

import { orderMatchupsByCourt } from "./courtAssignment";

const FIRST_REQUEST = buildRequest({ mode: "singles", playerCount: 6, courtNumbers: [1, 2] });

test("moves players off their court of the previous round", () => {
  const request = applyRounds(FIRST_REQUEST, "0 vs 1, 2 vs 3");

  expect(orderMatchupsByCourt(request, parseMatchups("0 vs 4, 2 vs 5"))).toEqual(
    parseMatchups("2 vs 5, 0 vs 4"),
  );
});

test("gives two players a second round on a court rather than one player a third", () => {
  const request = applyRounds(FIRST_REQUEST, "0 vs 3, 4 vs 5", "0 vs 1, 2 vs 3");

  expect(orderMatchupsByCourt(request, parseMatchups("0 vs 2, 1 vs 4"))).toEqual(
    parseMatchups("1 vs 4, 0 vs 2"),
  );
});

test("compares court numbers, not positions, after the courts change", () => {
  const request = { ...applyRounds(FIRST_REQUEST, "0 vs 1, 2 vs 3"), courtNumbers: [2, 9] };

  expect(orderMatchupsByCourt(request, parseMatchups("2 vs 5, 0 vs 4"))).toEqual(
    parseMatchups("0 vs 4, 2 vs 5"),
  );
});
