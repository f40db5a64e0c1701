const REPEATED_TAP_INTERVAL_MS = 400;

/** One guard serves every control, because a repeated tap can reach another screen. */
export interface TapGuard {
  isBlocking: () => boolean;
  startBlocking: () => void;
}

export function createTapGuard(getCurrentTime: () => Date): TapGuard {
  let startTimeMs = -Infinity;
  return {
    // `Math.abs` ends the interval when the system clock is set back.
    isBlocking: () => Math.abs(getCurrentTime().getTime() - startTimeMs) < REPEATED_TAP_INTERVAL_MS,
    startBlocking: () => {
      startTimeMs = getCurrentTime().getTime();
    },
  };
}
