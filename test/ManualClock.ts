/** In local time, so that formatted dates are the same in every time zone. */
export const DEFAULT_START_TIME = new Date(2027, 0, 5, 18, 0);

export const ROUND_DURATION_MS = 12 * 60 * 1000;
/** Longer than the interval of a repeated tap. */
export const TAP_INTERVAL_MS = 500;

/** A clock that moves only through `advanceTime`. */
export class ManualClock {
  constructor(private time: Date = DEFAULT_START_TIME) {}

  getCurrentTime = (): Date => this.time;

  advanceTime(durationMs: number): Date {
    this.time = new Date(this.time.getTime() + durationMs);
    return this.time;
  }
}
