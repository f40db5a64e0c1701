import { MAX_SESSION_BYTES, MAX_STORED_BYTES } from "@/constants/limits";
import type { Session } from "@/lib/session/schema";

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function assertWithinStorageLimit(serializedState: string): void {
  const byteLength = getByteLength(serializedState);
  if (byteLength > MAX_STORED_BYTES) {
    throw new RangeError(
      `serializedState must be at most ${MAX_STORED_BYTES} bytes, received ${byteLength}`,
    );
  }
}

/** Reserves the maximum session size, so that a session never reaches the limit while in play. */
export function hasCapacityForNewSession(sessions: Session[]): boolean {
  return getByteLength(JSON.stringify(sessions)) + MAX_SESSION_BYTES <= MAX_STORED_BYTES;
}
