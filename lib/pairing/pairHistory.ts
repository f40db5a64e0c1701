import type { FixedPair, Matchup, Mode, PairHistory, PairingPlayer, PairMatrix } from "./types";

export interface PartnershipCounts {
  playedCount: number;
  possibleCount: number;
}

function createMatrix<Cell>(size: number, initialValue: Cell): PairMatrix<Cell> {
  return Array.from({ length: size }, () => new Array<Cell>(size).fill(initialValue));
}

function cloneMatrix<Cell>(matrix: PairMatrix<Cell>): PairMatrix<Cell> {
  return matrix.map((row) => row.slice());
}

export function createPairHistory(playerCount: number): PairHistory {
  return {
    roundCount: 0,
    partnerResetCount: 0,
    partnerCount: createMatrix(playerCount, 0),
    opponentCount: createMatrix(playerCount, 0),
    lastPartnerRound: createMatrix(playerCount, null),
    lastOpponentRound: createMatrix(playerCount, null),
  };
}

export function clonePairHistory(history: PairHistory): PairHistory {
  return {
    ...history,
    partnerCount: cloneMatrix(history.partnerCount),
    opponentCount: cloneMatrix(history.opponentCount),
    lastPartnerRound: cloneMatrix(history.lastPartnerRound),
    lastOpponentRound: cloneMatrix(history.lastOpponentRound),
  };
}

function recordTeam(history: PairHistory, team: number[], opposingTeam: number[]): void {
  for (const player of team) {
    for (const partner of team) {
      if (partner !== player) {
        history.partnerCount[player][partner] += 1;
        history.lastPartnerRound[player][partner] = history.roundCount;
      }
    }
    for (const opponent of opposingTeam) {
      history.opponentCount[player][opponent] += 1;
      history.lastOpponentRound[player][opponent] = history.roundCount;
    }
  }
}

/** Mutates `history` to include one more round. */
export function recordMatchups(history: PairHistory, matchups: Matchup[]): void {
  history.roundCount += 1;
  for (const { sideA, sideB } of matchups) {
    recordTeam(history, sideA, sideB);
    recordTeam(history, sideB, sideA);
  }
}

/** True for only one order of `first` and `second`, so that each team is counted once. */
export function isValidTeam(mode: Mode, first: PairingPlayer, second: PairingPlayer): boolean {
  if (mode === "mixed") {
    return first.gender === "M" && second.gender === "F";
  }
  return mode === "doubles" && first.index < second.index;
}

/** Teams that hold a member of a fixed pair do not count toward the partner cycle. */
function filterCyclePlayers(players: PairingPlayer[], fixedPairs: FixedPair[]): PairingPlayer[] {
  const fixedIndexes = fixedPairs.flat();
  return players.filter((player) => !fixedIndexes.includes(player.index));
}

/** Counts the valid teams among `players`, and those with a non-zero `partnerCount`. */
export function countPartnerships(
  partnerCount: PairMatrix<number>,
  mode: Mode,
  players: PairingPlayer[],
  fixedPairs: FixedPair[],
): PartnershipCounts {
  const cyclePlayers = filterCyclePlayers(players, fixedPairs);
  const teamCounts = cyclePlayers.flatMap((first) =>
    cyclePlayers
      .filter((second) => isValidTeam(mode, first, second))
      .map((second) => partnerCount[first.index][second.index]),
  );
  return {
    playedCount: teamCounts.filter((count) => count > 0).length,
    possibleCount: teamCounts.length,
  };
}

/** Runs twice for each round of a session, so it stops at the first team that has not played. */
function isPartnerCycleComplete(
  history: PairHistory,
  mode: Mode,
  players: PairingPlayer[],
): boolean {
  let hasValidTeam = false;
  for (const first of players) {
    for (const second of players) {
      if (isValidTeam(mode, first, second)) {
        if (history.partnerCount[first.index][second.index] === 0) {
          return false;
        }
        hasValidTeam = true;
      }
    }
  }
  return hasValidTeam;
}

/** Mutates `history`: clears the partner counts once every valid team of `players` has played. */
export function resetPartnersIfComplete(
  history: PairHistory,
  mode: Mode,
  players: PairingPlayer[],
  fixedPairs: FixedPair[],
): void {
  // Singles has no valid team, so the check would scan every pair and never stop early.
  if (
    mode !== "singles" &&
    isPartnerCycleComplete(history, mode, filterCyclePlayers(players, fixedPairs))
  ) {
    history.partnerCount = createMatrix(history.partnerCount.length, 0);
    history.partnerResetCount += 1;
  }
}
