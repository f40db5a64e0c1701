import times from "lodash/times";

import type { Session } from "@/lib/session/schema";
import { serializeState } from "@/services/schema";

import { markCompleted } from "./buildSession";
import { SessionDriver } from "./SessionDriver";

/** The stored value for `sessions`, of which only the last may be active. */
export function serializeSessions(sessions: Session[]): string {
  const activeSessionId = sessions.find((session) => session.status === "active")?.id ?? null;
  return serializeState({ activeSessionId, sessions });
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
