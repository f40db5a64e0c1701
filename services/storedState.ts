// Converts between the Redux session state and the stored value. docs/storage.md has the format.
import { z } from "zod";

import { findInconsistentPath } from "@/lib/session/integrity";
import { personSchema, sessionSchema, type Session } from "@/lib/session/schema";
import { listSessions, type SessionState } from "@/slices/sessionState";

import { version1SessionSchema } from "./migrations";

const SCHEMA_VERSION = 2;

export type ParseResult =
  | { status: "valid"; state: SessionState }
  /** `state` holds the valid sessions and regulars. */
  | { status: "damaged"; state: SessionState; lostSessionCount: number; issues: string[] }
  | { status: "unreadable"; issues: string[] }
  | { status: "newerVersion" };

function checkConsistency(session: Session, context: z.RefinementCtx): void {
  const path = findInconsistentPath(session);
  if (path !== null) {
    context.addIssue({ code: "custom", path, message: "inconsistent with the session" });
  }
}

const SESSION_SCHEMA_BY_VERSION = {
  1: version1SessionSchema.superRefine(checkConsistency),
  2: sessionSchema.superRefine(checkConsistency),
};

const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

/** The items are validated separately, so that an invalid one does not affect the others. */
const storedValueSchema = z.object({
  schemaVersion: z.literal([1, SCHEMA_VERSION]),
  activeSessionId: z.unknown().optional(),
  sessions: z.array(z.unknown()),
  regulars: z.unknown().default([]),
});

function formatIssues(error: z.ZodError, parentPath: PropertyKey[] = []): string[] {
  return error.issues.map(
    ({ path, message }) => `${[...parentPath, ...path].join(".")}: ${message}`,
  );
}

/** Returns the valid items of `value`, and appends an entry to `issues` for each failure. */
function parseItems<Item>(
  schema: z.ZodType<Item>,
  fieldName: string,
  value: unknown,
  issues: string[],
): Item[] {
  if (!Array.isArray(value)) {
    issues.push(`${fieldName}: expected an array`);
    return [];
  }
  return value.flatMap((item, index) => {
    const result = schema.safeParse(item);
    if (result.success) {
      return [result.data];
    }
    issues.push(...formatIssues(result.error, [fieldName, index]));
    return [];
  });
}

function recoverState(storedValue: z.infer<typeof storedValueSchema>): ParseResult {
  const issues: string[] = [];
  const schema = SESSION_SCHEMA_BY_VERSION[storedValue.schemaVersion];
  const sessions = parseItems(schema, "sessions", storedValue.sessions, issues);
  const activeSessions = sessions.filter((session) => session.status === "active");
  const state: SessionState = {
    activeSession: activeSessions.at(-1) ?? null,
    savedSessions: sessions.filter((session) => session.status === "completed"),
    regulars: parseItems(personSchema, "regulars", storedValue.regulars, issues),
  };
  if (activeSessions.length > 1 || storedValue.activeSessionId !== getActiveSessionId(state)) {
    issues.push("activeSessionId: expected the id of the only active session");
  }
  const lostSessionCount = storedValue.sessions.length - listSessions(state).length;
  return issues.length === 0
    ? { status: "valid", state }
    : { status: "damaged", state, lostSessionCount, issues };
}

function getActiveSessionId(state: SessionState): string | null {
  return state.activeSession?.id ?? null;
}

export function serializeState(state: SessionState): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    activeSessionId: getActiveSessionId(state),
    sessions: listSessions(state),
    regulars: state.regulars,
  });
}

export function parseState(serializedState: string): ParseResult {
  let value: unknown;
  try {
    value = JSON.parse(serializedState);
  } catch (error) {
    return { status: "unreadable", issues: [String(error)] };
  }
  if (newerVersionSchema.safeParse(value).success) {
    return { status: "newerVersion" };
  }
  const result = storedValueSchema.safeParse(value);
  return result.success
    ? recoverState(result.data)
    : { status: "unreadable", issues: formatIssues(result.error) };
}
