import { useDispatch, useSelector } from "react-redux";

import type { Session } from "@/lib/session/schema";
import { selectSessionById } from "@/slices/selectors";
import type { AppDispatch, RootState } from "@/store";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns `undefined` once the session is discarded or deleted. */
export function useSession(sessionId: string): Session | undefined {
  return useAppSelector((state) => selectSessionById(state, sessionId));
}
