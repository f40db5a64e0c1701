export const MIN_COURT_COUNT = 1;
export const MAX_COURT_COUNT = 8;
/** The highest of a venue's own court numbers. */
export const MAX_COURT_NUMBER = 20;

export const MIN_PLAYER_COUNT = 2;
/** Includes late arrivals and players who left. */
export const MAX_PLAYER_COUNT = 40;

export const MAX_ROUND_COUNT = 200;

/** In code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_NAME_LIST_LENGTH = 20_000;
export const MAX_REGULAR_COUNT = 500;

/** AsyncStorage on Android writes a row over 2 MiB (2,097,152 bytes) but cannot read it back. */
export const MAX_STORED_BYTES = 2_000_000;
/** Upper bound on the JSON size of a session with every list and name at its maximum length. */
export const MAX_SESSION_BYTES = 320_000;
/** Upper bound on the JSON size of the regulars. */
export const MAX_REGULARS_BYTES = 95_000;
