import times from "lodash/times";

import { getPlayersPerMatch } from "@/lib/pairing/courts";
import type { Mode } from "@/lib/pairing/types";

import { createPlayer } from "./players";
import type { Player, Session } from "./schema";

export interface SessionSetup {
  mode: Mode;
  courtCount: number;
  playerCount: number;
  /** Read only in Mixed Doubles, where the remaining players are women. */
  menCount: number;
}

/** The organiser's entries. An omitted count follows its default. */
export type SetupInput = Pick<SessionSetup, "mode" | "courtCount"> & Partial<SessionSetup>;

export type SetupError = "tooFewPlayers" | "oddPlayerCount" | "unequalGenderCounts";

export function countRequiredPlayers(mode: Mode, courtCount: number): number {
  return courtCount * getPlayersPerMatch(mode);
}

export function resolveSetup(input: SetupInput): SessionSetup {
  const { mode, courtCount } = input;
  const playerCount = input.playerCount ?? countRequiredPlayers(mode, courtCount);
  return { mode, courtCount, playerCount, menCount: input.menCount ?? Math.ceil(playerCount / 2) };
}

export function findSetupError({ mode, playerCount, menCount }: SessionSetup): SetupError | null {
  if (playerCount < getPlayersPerMatch(mode)) {
    return "tooFewPlayers";
  }
  if (mode === "mixed" && playerCount % 2 !== 0) {
    return "oddPlayerCount";
  }
  if (mode === "mixed" && menCount !== playerCount / 2) {
    return "unequalGenderCounts";
  }
  return null;
}

export function createInitialPlayers({ mode, playerCount, menCount }: SessionSetup): Player[] {
  return times(playerCount, (index) => {
    const gender = index < menCount ? "M" : "F";
    return createPlayer(index, mode === "mixed" ? gender : null);
  });
}

/** @throws RangeError if `findSetupError` rejects `setup`. */
export function createSession(setup: SessionSetup, id: string, createdAt: string): Session {
  const error = findSetupError(setup);
  if (error !== null) {
    throw new RangeError(`setup is invalid (${error}), received ${JSON.stringify(setup)}`);
  }
  return {
    id,
    status: "active",
    mode: setup.mode,
    courtNumbers: times(setup.courtCount, (index) => index + 1),
    createdAt,
    endedAt: null,
    players: createInitialPlayers(setup),
    rounds: [],
  };
}
