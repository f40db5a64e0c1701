import set from "lodash/set";

import { buildSession } from "@/test/buildSession";

import { findInconsistentPath } from "./integrity";

test.each([
  ["a duplicate player id", "players[8].id", "p10", ["players"]],
  ["a gender outside Mixed Doubles", "players[0].gender", "M", ["players"]],
  ["no genders in Mixed Doubles", "mode", "mixed", ["players"]],
  ["a duplicate court number", "courtNumbers", [2, 2], ["courtNumbers"]],
  ["a rest request of an unknown player", "requestedRestIds", ["p99"], ["requestedRestIds"]],
  ["a fixed pair of one player", "fixedPairs", [["p1", "p1"]], ["fixedPairs"]],
  ["a gap in the round numbers", "rounds[0].number", 2, ["rounds", 0]],
  ["a team of the wrong size", "rounds[0].matches[0].sideB", ["p3"], ["rounds", 0]],
  ["an unknown player in a match", "rounds[0].matches[0].sideA[0]", "p99", ["rounds", 0]],
  ["a player twice in a round", "rounds[0].restingIds", ["p1"], ["rounds", 0]],
  ["two matches on one court", "rounds[0].matches[1].court", 1, ["rounds", 0]],
  ["an unknown player in a round's pair", "rounds[0].fixedPairs", [["p1", "p99"]], ["rounds", 0]],
  ["an unknown player in a round's requests", "rounds[0].requestedRestIds", ["p99"], ["rounds", 0]],
  ["an unknown swapped player", "rounds[0].swappedIds", ["p99"], ["rounds", 0]],
])("finds %s", (_name, path, value, expectedPath) => {
  const session = buildSession({
    courtCount: 2,
    playerCount: 10,
    rounds: [{ matches: ["P1 P2 vs P3 P4", "P5 P6 vs P7 P8"] }],
  });

  expect(findInconsistentPath(set(session, path, value))).toEqual(expectedPath);
});
