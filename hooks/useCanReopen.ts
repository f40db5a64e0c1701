import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import type { Session } from "@/lib/session/schema";
import { selectHasActiveSession, selectLastSavedSession } from "@/slices/selectors";

import { useAppSelector } from "./useAppSelector";
import { useDevice } from "./useDevice";

const REOPEN_PERIOD_HOURS = 12;

/** The last saved session can be reopened for 12 hours, while no session is active. */
export function useCanReopen(session: Session): boolean {
  const { subscribeToAppState, getCurrentTime } = useDevice();
  const hasActiveSession = useAppSelector(selectHasActiveSession);
  const isLastSaved = useAppSelector(selectLastSavedSession) === session;
  const isRecent = useSyncExternalStore(
    subscribeToAppState,
    () => dayjs(getCurrentTime()).diff(session.endedAt, "hour") < REOPEN_PERIOD_HOURS,
  );
  return isLastSaved && isRecent && !hasActiveSession;
}
