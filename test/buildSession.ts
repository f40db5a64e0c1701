import chunk from "lodash/chunk";
import times from "lodash/times";

import type { Matchup } from "@/lib/pairing/types";
import { convertLineupToRound } from "@/lib/session/lineups";
import type { Session, Side } from "@/lib/session/schema";
import { createSession } from "@/lib/session/setup";

import { ROUND_DURATION_MS } from "./ManualClock";
import { createSeededDependencies } from "./seededReduxStore";
import { createSetup, type SessionOptions } from "./SessionDriver";

export interface RoundDefinition {
  /** Each is "P1 P2 vs P3 P4", with "beat" or "lost to" in place of "vs" for a result. */
  matches: string[];
  /** Labels separated by spaces. */
  resting?: string;
}

const WINNER_BY_VERB: Record<string, Side | null> = { vs: null, beat: "A", "lost to": "B" };

function parseLabels(labels: string = ""): number[] {
  return (labels.match(/\d+/g) ?? []).map((playerNumber) => Number(playerNumber) - 1);
}

function parseMatch(description: string): Matchup & { winner: Side | null } {
  const [sideA, verb, sideB] = description.split(/ (vs|beat|lost to) /);
  return { sideA: parseLabels(sideA), sideB: parseLabels(sideB), winner: WINNER_BY_VERB[verb] };
}

export interface SessionDefinition extends SessionOptions {
  rounds?: RoundDefinition[];
  leftIds?: string[];
}

/** Builds an active session with explicit rounds, in which "P3" is the third player. */
export function buildSession(definition: SessionDefinition = {}): Session {
  const { rounds = [], leftIds = [], seed, startTime } = definition;
  const { createUuid, getCurrentTime, clock } = createSeededDependencies(seed, startTime);
  const session = createSession(
    createSetup(definition),
    createUuid(),
    getCurrentTime().toISOString(),
  );

  for (const { matches, resting } of rounds) {
    const lineup = {
      matchups: matches.map((match, courtIndex) => ({
        ...parseMatch(match),
        court: courtIndex + 1,
      })),
      restingIndexes: parseLabels(resting),
    };
    const round = convertLineupToRound(
      session,
      lineup,
      clock.advanceTime(ROUND_DURATION_MS).toISOString(),
    );
    lineup.matchups.forEach(({ winner }, courtIndex) => {
      round.matches[courtIndex].winner = winner;
    });
    session.rounds.push(round);
  }
  for (const player of session.players) {
    player.status = leftIds.includes(player.id) ? "left" : "active";
  }
  return session;
}

export function markCompleted(session: Session): Session {
  const endedAt = session.rounds.at(-1)?.createdAt ?? session.createdAt;
  return { ...session, status: "completed", endedAt };
}

/** 40 players on 8 courts, with the same unscored lineup in every round. */
export function buildFullSizeSession(roundCount: number): Session {
  const teams = chunk(
    times(40, (index) => `P${index + 1}`),
    2,
  ).map((labels) => labels.join(" "));
  const round = {
    matches: chunk(teams.slice(0, 16), 2).map((sides) => sides.join(" vs ")),
    resting: teams.slice(16).join(" "),
  };
  return buildSession({ courtCount: 8, playerCount: 40, rounds: times(roundCount, () => round) });
}
