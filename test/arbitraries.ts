import * as fc from "fast-check";

import { GENDERS, MODES, type Gender, type Mode } from "@/lib/pairing/types";
import type { Round, Session } from "@/lib/session/schema";
import { findSetupError, resolveSetup } from "@/lib/session/setup";

import { SessionDriver, type SessionOptions } from "./SessionDriver";

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 60 };

export interface RosterAction {
  type: "generate" | "regenerate" | "arrive" | "leave" | "rejoin";
  /** Taken modulo the number of players to whom the action applies. */
  playerIndex: number;
  gender: Gender;
}

/** A round and the session just after that round was generated or regenerated. */
export interface GeneratedRound {
  session: Session;
  round: Round;
}

export function createSetupArbitrary(modes: readonly Mode[] = MODES) {
  return fc
    .record({
      mode: fc.constantFrom(...modes),
      courtCount: fc.integer({ min: 1, max: 8 }),
      // Small groups reach partner resets and player shortages within a few rounds.
      playerCount: fc.oneof(fc.integer({ min: 2, max: 8 }), fc.integer({ min: 2, max: 40 })),
      seed: fc.integer(),
    })
    .filter((setup) => findSetupError(resolveSetup(setup)) === null);
}

export const rosterActionsArbitrary: fc.Arbitrary<RosterAction[]> = fc.array(
  fc.record({
    type: fc.oneof(
      fc.constant("generate"),
      fc.constantFrom("regenerate", "arrive", "leave", "rejoin"),
    ),
    playerIndex: fc.nat(39),
    gender: fc.constantFrom(...GENDERS),
  }),
  { maxLength: 20, size: "max" },
);

export function applyRosterAction(
  driver: SessionDriver,
  { type, playerIndex, gender }: RosterAction,
) {
  const { mode, players } = driver.session;
  const leftPlayers = players.filter((player) => player.status === "left");
  switch (type) {
    case "generate":
      return driver.generateRounds(1);
    case "regenerate":
      return driver.regenerateRound();
    case "arrive":
      return driver.addPlayer(mode === "mixed" ? gender : null);
    case "leave":
      return driver.markPlayersLeft(players[playerIndex % players.length].id);
    case "rejoin":
      return driver.rejoinPlayer((leftPlayers[playerIndex % leftPlayers.length] ?? players[0]).id);
  }
}

function collectGeneratedRounds(setup: SessionOptions, actions: RosterAction[]): GeneratedRound[] {
  const driver = new SessionDriver(setup).generateRounds(1);
  const generatedRounds = [{ session: driver.session, round: driver.lastRound }];
  for (const action of actions) {
    const previousRound = driver.lastRound;
    applyRosterAction(driver, action);
    if (driver.lastRound !== previousRound) {
      generatedRounds.push({ session: driver.session, round: driver.lastRound });
    }
  }
  return generatedRounds;
}

/** Runs `assertRound` on every round of random sessions with random roster changes. */
export function assertForAllRounds(
  assertRound: (generated: GeneratedRound) => void,
  modes?: Mode[],
) {
  fc.assert(
    fc.property(createSetupArbitrary(modes), rosterActionsArbitrary, (setup, actions) => {
      collectGeneratedRounds(setup, actions).forEach(assertRound);
    }),
    PROPERTY_OPTIONS,
  );
}
