import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { useDevice } from "./useDevice";

interface TimeFormat {
  formatTime: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
}

/** Follows the phone's 24-hour setting, which can change while the app is in the background. */
export function useTimeFormat(): TimeFormat {
  const { subscribeToAppState, is24HourClock } = useDevice();
  const pattern = useSyncExternalStore(subscribeToAppState, is24HourClock) ? "HH:mm" : "h:mm A";
  return {
    formatTime: (timestamp) => dayjs(timestamp).format(pattern),
    formatDateTime: (timestamp) => dayjs(timestamp).format(`ddd D MMM YYYY, ${pattern}`),
  };
}
