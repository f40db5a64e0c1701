import { MAX_REGULARS_BYTES, MAX_SESSION_BYTES, MAX_STORED_BYTES } from "@/constants/limits";

import type { Session } from "./schema";

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Reserves the maximum sizes, so that a session never reaches the limit while in play. */
export function hasCapacityForNewSession(sessions: Session[]): boolean {
  const reservedBytes = MAX_SESSION_BYTES + MAX_REGULARS_BYTES;
  return getByteLength(JSON.stringify(sessions)) + reservedBytes <= MAX_STORED_BYTES;
}
