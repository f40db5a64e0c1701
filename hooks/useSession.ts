import type { Session } from "@/lib/session/schema";
import { selectSessionById } from "@/slices/selectors";

import { useAppSelector } from "./useAppSelector";

/** Returns `undefined` once the session is discarded or deleted. */
export function useSession(sessionId: string): Session | undefined {
  return useAppSelector((state) => selectSessionById(state, sessionId));
}
