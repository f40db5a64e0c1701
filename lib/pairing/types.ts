// The engine identifies a player by index: the player's position in the session's player list.

export const MODES = ["singles", "doubles", "mixed"] as const;
export type Mode = (typeof MODES)[number];

export const GENDERS = ["M", "F"] as const;
export type Gender = (typeof GENDERS)[number];

export interface PairingPlayer {
  index: number;
  gender: Gender | null;
  played: number;
  rested: number;
  restedLastRound: boolean;
}

export interface Matchup {
  sideA: number[];
  sideB: number[];
}

/** One round: a matchup for each court in use, and the active players who rest. */
export interface Lineup {
  matchups: Matchup[];
  restingIndexes: number[];
}

/** A symmetric matrix with one cell for each pair of player indexes. */
export type PairMatrix<Cell> = Cell[][];

export interface PairHistory {
  /** The number of rounds recorded, which is also the number of the previous round. */
  roundCount: number;
  partnerResetCount: number;
  /** Counts only the rounds since the last partner reset. */
  partnerCount: PairMatrix<number>;
  opponentCount: PairMatrix<number>;
  lastPartnerRound: PairMatrix<number | null>;
  lastOpponentRound: PairMatrix<number | null>;
}

export interface PairingRequest {
  mode: Mode;
  courtCount: number;
  /** The active players. */
  players: PairingPlayer[];
  pairHistory: PairHistory;
  /** Set by Regenerate: the result differs from these matchups if any other layout is valid. */
  excludedMatchups?: Matchup[];
  /** Set by Regenerate: these players rest, so the rest counters do not change. */
  fixedRestingIndexes?: number[];
}
