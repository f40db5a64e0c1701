import { screen } from "@testing-library/react-native";

import { buildSession } from "../buildSession";
import { launchWithSessions } from "../launchApp";
import { listLabels } from "../screenQueries";
import { pressButton } from "../userActions";

// The partners reset after round 3, which is unscored. P5 arrives for round 4, P6 arrives for
// round 7, and P1 leaves after round 6. The tests change the result of round 7.
const SESSION = buildSession({
  playerCount: 6,
  rounds: [
    { matches: ["P1 P2 beat P3 P4"] },
    { matches: ["P1 P3 beat P2 P4"] },
    { matches: ["P1 P4 vs P2 P3"] },
    { matches: ["P1 P2 lost to P3 P5"], resting: "P4" },
    { matches: ["P1 P5 beat P2 P4"], resting: "P3" },
    { matches: ["P1 P3 lost to P4 P5"], resting: "P2" },
    { matches: ["P2 P6 beat P3 P4"], resting: "P5" },
  ],
  leftIds: ["p1"],
});

describe("after arrivals, a departure, an unscored match, a changed result and a reset", () => {
  beforeEach(async () => {
    await launchWithSessions(SESSION);
    await pressButton("P3 and P4 win on court 1");
    await pressButton("Stats");
  });

  test("the table has each player's values", () => {
    expect(listLabels(/^P\d.*: played/)).toEqual([
      "P1, left: played 6, rested 0, wins 3, losses 2, win % 60%, different partners 4, different opponents 4",
      "P2: played 6, rested 1, wins 1, losses 4, win % 20%, different partners 4, different opponents 4",
      "P3: played 6, rested 1, wins 3, losses 2, win % 60%, different partners 4, different opponents 5",
      "P4: played 6, rested 1, wins 2, losses 3, win % 40%, different partners 4, different opponents 5",
      "P5: played 3, rested 1, wins 3, losses 0, win % 100%, different partners 3, different opponents 4",
      "P6: played 1, rested 1 (1 credited for time away), wins 0, losses 1, win % 0%, different partners 1, different opponents 2",
    ]);
  });

  test("the totals count every match, and the rest of active players only", () => {
    expect(listLabels(/^(Rounds|Matches|Max rest difference):/)).toEqual([
      "Rounds: 7",
      "Matches: 7",
      "Max rest difference: 0",
    ]);
  });

  test("the chart has a text alternative", () => {
    expect(screen.getByRole("img")).toHaveAccessibleName(
      "Bar chart of games played. 6 games: P1, P2, P3 and P4. 3 games: P5. 1 game: P6.",
    );
  });
});

describe("in Singles with no result", () => {
  beforeEach(async () => {
    await launchWithSessions(
      buildSession({ mode: "singles", rounds: [{ matches: ["P1 vs P2"] }] }),
    );
    await pressButton("Stats");
  });

  test("the win % is a dash", () => {
    expect(screen.getAllByText("—")).toHaveLength(2);
  });

  test("the table has no partners column", () => {
    expect(listLabels(/^P1:/)).toEqual([
      "P1: played 1, rested 0, wins 0, losses 0, win % —, different opponents 1",
    ]);
  });
});
