import type { Mode } from "@/lib/pairing/types";
import type { Session } from "@/lib/session/schema";
import { markCompleted } from "@/test/buildSession";
import { SAMPLE_PEOPLE } from "@/test/sampleNames";
import { SessionDriver } from "@/test/SessionDriver";

/** Seven rounds with a late arrival, two departures, a rejoin and unscored matches. */
export function createSessionWithRosterChanges(
  mode: Mode,
  courtCount: number,
  playerCount: number,
  isNamed: boolean,
): Session {
  const namedPlayers = isNamed ? SAMPLE_PEOPLE.slice(0, playerCount - 2) : [];
  return new SessionDriver({
    mode,
    courtCount,
    playerCount: playerCount - 2,
    namedPlayers,
    seed: 7,
  })
    .generateScoredRounds(3)
    .markPlayersLeft("p2")
    .generateScoredRounds(2)
    .addPlayer(mode === "mixed" ? "M" : null)
    .addPlayer(mode === "mixed" ? "F" : null)
    .generateScoredRounds(1)
    .rejoinPlayer("p2")
    .markPlayersLeft("p3")
    .generateRounds(1)
    .setWinner(2, "A").session;
}

export function createSavedSessions(): Session[] {
  const setups = [
    { mode: "singles", courtCount: 2, playerCount: 5, startTime: new Date(2026, 11, 19, 9, 30) },
    { mode: "doubles", courtCount: 8, playerCount: 40, startTime: new Date(2026, 11, 30, 10, 0) },
    { mode: "mixed", courtCount: 3, playerCount: 14, startTime: new Date(2027, 0, 2, 18, 30) },
  ] as const;
  return setups.map((setup, index) =>
    markCompleted(
      new SessionDriver({
        ...setup,
        namedPlayers: SAMPLE_PEOPLE.slice(0, setup.playerCount),
        seed: 100 + index,
      }).generateScoredRounds(10).session,
    ),
  );
}
