import times from "lodash/times";

import type { Person, Session } from "@/lib/session/schema";
import { serializeState } from "@/services/storedState";

import { markCompleted } from "./buildSession";
import { SessionDriver } from "./SessionDriver";

/** The stored value for `sessions`, of which only the last may be active. */
export function serializeSessions(sessions: Session[], regulars: Person[] = []): string {
  return serializeState({
    activeSession: sessions.find((session) => session.status === "active") ?? null,
    savedSessions: sessions.filter((session) => session.status === "completed"),
    regulars,
  });
}

/** Completed sessions of 16 players and 10 scored rounds. */
export function createTypicalHistory(sessionCount: number): Session[] {
  const session = markCompleted(
    new SessionDriver({ courtCount: 4 }).generateScoredRounds(10).session,
  );
  return times(sessionCount, (index) => ({
    ...session,
    id: session.id.slice(0, -4) + String(index).padStart(4, "0"),
  }));
}
