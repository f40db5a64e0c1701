// The engine identifies a player by index: the player's position in the session's player list.

export const MODES = ["singles", "doubles", "mixed"] as const;
export type Mode = (typeof MODES)[number];

export const GENDERS = ["M", "F"] as const;
export type Gender = (typeof GENDERS)[number];

/** Created and updated only by the functions of participation.ts, apart from `rested`. */
export interface PairingPlayer {
  index: number;
  gender: Gender | null;
  played: number;
  rested: number;
  /** The number of consecutive rests that end with the previous round. */
  restStreak: number;
  /** The number of consecutive games that end with the previous round. */
  playStreak: number;
  /** Whether the player has rested since their first round or their latest absence. */
  hasRestedSinceArrival: boolean;
  /** The court number of the player's latest game. */
  lastCourt: number | null;
  /** The number of consecutive games on `lastCourt` that end with the previous round. */
  courtStreak: number;
}

export interface Matchup {
  sideA: number[];
  sideB: number[];
}

export interface CourtMatchup extends Matchup {
  /** The venue's number for the court. */
  court: number;
}

/** One round: a matchup for each court in use, and the active players who rest. */
export interface Lineup {
  /** In ascending order of `court`. */
  matchups: CourtMatchup[];
  restingIndexes: number[];
}

/** The matchups of one possible round, before they have courts. A lower score is better. */
export interface Candidate {
  matchups: Matchup[];
  score: number;
}

/** The indexes of two players who are partners whenever both play. */
export type FixedPair = [number, number];

/** A symmetric matrix with one cell for each pair of player indexes. */
export type PairMatrix<Cell> = Cell[][];

export interface PairHistory {
  /** The number of rounds recorded, which is also the number of the previous round. */
  roundCount: number;
  partnerResetCount: number;
  /** Counts only the rounds since the last partner reset. */
  partnerCount: PairMatrix<number>;
  opponentCount: PairMatrix<number>;
  /** 0 for two players who have never been partners. */
  lastPartnerRound: PairMatrix<number>;
  /** 0 for two players who have never been opponents. */
  lastOpponentRound: PairMatrix<number>;
}

export interface PairingRequest {
  mode: Mode;
  /** The available courts in ascending order. The lowest numbers are used first. */
  courtNumbers: number[];
  /** The active players. */
  players: PairingPlayer[];
  pairHistory: PairHistory;
  /** Disjoint valid teams whose members are both in `players`. Empty in Singles. */
  fixedPairs: FixedPair[];
  /** Players who rest whatever their priority: sit-outs, or the rests that Regenerate keeps. */
  forcedRestingIndexes: number[];
  /** Every set of matchups already shown for this round. */
  excludedMatchups: Matchup[][];
}
