import { useEffect } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useDevice } from "@/hooks/useDevice";
import { requestWriteRetry } from "@/slices/storageSlice";

import { selectStorageMessage } from "./storageMessage";

/** Announces a storage problem, and retries an unsaved state when the app state changes. */
export function StorageMonitor(): null {
  const dispatch = useAppDispatch();
  const { subscribeToAppState } = useDevice();
  useAnnouncement(useAppSelector(selectStorageMessage));
  useEffect(
    () => subscribeToAppState(() => dispatch(requestWriteRetry())),
    [subscribeToAppState, dispatch],
  );
  return null;
}
