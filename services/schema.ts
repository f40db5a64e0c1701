import { z } from "zod";

import { isSessionConsistent } from "@/lib/session/integrity";
import { sessionSchema } from "@/lib/session/schema";
import type { SessionState } from "@/slices/sessionSlice";

const SCHEMA_VERSION = 1;

export type ParseResult =
  { status: "valid"; state: SessionState } | { status: "newerVersion" } | { status: "corrupt" };

function hasConsistentActiveSession({ activeSessionId, sessions }: SessionState): boolean {
  return (
    sessions.every(({ id, status }) => (status === "active") === (id === activeSessionId)) &&
    (activeSessionId === null || activeSessionId === sessions.at(-1)?.id)
  );
}

const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });

const storedStateSchema = z
  .object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    activeSessionId: z.string().nullable(),
    sessions: z.array(sessionSchema.refine(isSessionConsistent)),
  })
  .refine(hasConsistentActiveSession);

export function serializeState({ activeSessionId, sessions }: SessionState): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, activeSessionId, sessions });
}

export function parseState(serializedState: string): ParseResult {
  try {
    const value: unknown = JSON.parse(serializedState);
    if (newerVersionSchema.safeParse(value).success) {
      return { status: "newerVersion" };
    }
    const { activeSessionId, sessions } = storedStateSchema.parse(value);
    return { status: "valid", state: { activeSessionId, sessions } };
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      return { status: "corrupt" };
    }
    throw error;
  }
}
