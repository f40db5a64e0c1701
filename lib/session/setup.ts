import clamp from "lodash/clamp";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import times from "lodash/times";
import union from "lodash/union";

import { MAX_COURT_COUNT } from "@/constants/limits";
import { getPlayersPerMatch } from "@/lib/pairing/courts";
import type { Gender, Mode } from "@/lib/pairing/types";

import { canBeFixedPair } from "./fixedPairs";
import { createPlayer } from "./players";
import { omitIfEmpty, type Person, type Player, type PlayerIdPair, type Session } from "./schema";

export interface SessionSetup {
  mode: Mode;
  courtCount: number;
  /** Includes `namedPlayers`. */
  playerCount: number;
  /** Read only in Mixed Doubles. Includes the men in `namedPlayers`. */
  menCount: number;
  namedPlayers: Person[];
  /** Set by Play again. These courts are used before any other. */
  preferredCourtNumbers: number[];
  /** Set by Play again. A pair applies if it is valid for the players of this setup. */
  fixedPairLabels: string[][];
}

/** The organiser's entries. An omitted field follows its default. */
export type SetupInput = Pick<SessionSetup, "mode" | "courtCount"> & Partial<SessionSetup>;

export type SetupError =
  "tooFewPlayers" | "oddPlayerCount" | "unknownGender" | "unequalGenderCounts";

export function countRequiredPlayers(mode: Mode, courtCount: number): number {
  return courtCount * getPlayersPerMatch(mode);
}

export function countByGender(people: Person[], gender: Gender | null): number {
  return people.filter((person) => person.gender === gender).length;
}

export function countWomen({ playerCount, menCount, namedPlayers }: SessionSetup): number {
  return playerCount - menCount - countByGender(namedPlayers, null);
}

export function resolveSetup(input: SetupInput): SessionSetup {
  const {
    mode,
    courtCount,
    namedPlayers = [],
    preferredCourtNumbers = [],
    fixedPairLabels = [],
  } = input;
  const playerCount =
    input.playerCount ?? (namedPlayers.length || countRequiredPlayers(mode, courtCount));
  const namedMenCount = countByGender(namedPlayers, "M");
  const menCount = clamp(
    input.menCount ?? Math.ceil(playerCount / 2),
    namedMenCount,
    namedMenCount + playerCount - namedPlayers.length,
  );
  return {
    mode,
    courtCount,
    playerCount,
    menCount,
    namedPlayers,
    preferredCourtNumbers,
    fixedPairLabels,
  };
}

export function findSetupError(setup: SessionSetup): SetupError | null {
  const { mode, playerCount, menCount, namedPlayers } = setup;
  if (playerCount < getPlayersPerMatch(mode)) {
    return "tooFewPlayers";
  }
  if (mode !== "mixed") {
    return null;
  }
  if (playerCount % 2 !== 0) {
    return "oddPlayerCount";
  }
  if (countByGender(namedPlayers, null) > 0) {
    return "unknownGender";
  }
  return menCount === playerCount / 2 ? null : "unequalGenderCounts";
}

/** The named players come first, then the unnamed men, then the unnamed women. */
function createPlayers({ mode, playerCount, menCount, namedPlayers }: SessionSetup): Player[] {
  const firstWomanIndex = namedPlayers.length + menCount - countByGender(namedPlayers, "M");
  return times(playerCount, (index) => {
    const person = namedPlayers.at(index);
    const gender = person?.gender ?? (index < firstWomanIndex ? "M" : "F");
    return createPlayer(index + 1, mode === "mixed" ? gender : null, person?.label);
  });
}

/** The fields of a session that `setup` determines. */
export function createSessionFields(
  setup: SessionSetup,
): Pick<Session, "mode" | "courtNumbers" | "players" | "fixedPairs"> {
  const { mode, courtCount, preferredCourtNumbers } = setup;
  const courtNumbers = union(preferredCourtNumbers, range(1, MAX_COURT_COUNT + 1));
  const players = createPlayers(setup);
  const fixedPairs = setup.fixedPairLabels.flatMap((labels): PlayerIdPair[] => {
    const [first, second] = players.filter((player) => labels.includes(player.label));
    return second && canBeFixedPair(mode, first, second) ? [[first.id, second.id]] : [];
  });
  return {
    mode,
    courtNumbers: sortBy(courtNumbers.slice(0, courtCount)),
    players,
    fixedPairs: omitIfEmpty(fixedPairs),
  };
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
    createdAt,
    endedAt: null,
    ...createSessionFields(setup),
    rounds: [],
  };
}
