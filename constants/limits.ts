export const MIN_COURT_COUNT = 1;
export const MAX_COURT_COUNT = 8;

export const MIN_PLAYER_COUNT = 2;
/** Includes late arrivals and players who left. */
export const MAX_PLAYER_COUNT = 40;

export const MAX_ROUND_COUNT = 200;

/** AsyncStorage on Android writes a value over about 2 MB but cannot read it back. */
export const MAX_STORED_BYTES = 1_800_000;
/** Upper bound on the JSON size of a session with the maximum players, courts and rounds. */
export const MAX_SESSION_BYTES = 170_000;
