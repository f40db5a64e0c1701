import { clonePairMatrix, createPairMatrix } from "./pairMatrix";
import type { FixedPair, Matchup, Mode, PairHistory, PairingPlayer, PairMatrix } from "./types";

export interface PartnershipCounts {
  playedCount: number;
  possibleCount: number;
}

export function createPairHistory(playerCount: number): PairHistory {
  return {
    roundCount: 0,
    partnerResetCount: 0,
    partnerCount: createPairMatrix(playerCount),
    opponentCount: createPairMatrix(playerCount),
    lastPartnerRound: createPairMatrix(playerCount),
    lastOpponentRound: createPairMatrix(playerCount),
  };
}

export function clonePairHistory(history: PairHistory): PairHistory {
  return {
    ...history,
    partnerCount: clonePairMatrix(history.partnerCount),
    opponentCount: clonePairMatrix(history.opponentCount),
    lastPartnerRound: clonePairMatrix(history.lastPartnerRound),
    lastOpponentRound: clonePairMatrix(history.lastOpponentRound),
  };
}

function recordTeam(history: PairHistory, team: number[], opposingTeam: number[]): void {
  for (const playerIndex of team) {
    for (const partnerIndex of team) {
      if (partnerIndex !== playerIndex) {
        history.partnerCount[playerIndex][partnerIndex] += 1;
        history.lastPartnerRound[playerIndex][partnerIndex] = history.roundCount;
      }
    }
    for (const opponentIndex of opposingTeam) {
      history.opponentCount[playerIndex][opponentIndex] += 1;
      history.lastOpponentRound[playerIndex][opponentIndex] = history.roundCount;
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
function isValidTeam(mode: Mode, first: PairingPlayer, second: PairingPlayer): boolean {
  if (mode === "mixed") {
    return first.gender === "M" && second.gender === "F";
  }
  return mode === "doubles" && first.index < second.index;
}

/** Teams that hold a member of a fixed pair do not count toward the partner cycle. */
function filterCyclePlayers(players: PairingPlayer[], fixedPairs: FixedPair[]): PairingPlayer[] {
  if (fixedPairs.length === 0) {
    return players;
  }
  const memberIndexes = fixedPairs.flat();
  return players.filter((player) => !memberIndexes.includes(player.index));
}

/** Lists the player indexes of each team that counts toward the partner cycle. */
export function listValidTeams(
  mode: Mode,
  players: PairingPlayer[],
  fixedPairs: FixedPair[],
): number[][] {
  const cyclePlayers = filterCyclePlayers(players, fixedPairs);
  const teams: number[][] = [];
  for (const first of cyclePlayers) {
    for (const second of cyclePlayers) {
      if (isValidTeam(mode, first, second)) {
        teams.push([first.index, second.index]);
      }
    }
  }
  return teams;
}

/** Counts the valid teams among `players`, and those with a non-zero `partnerCount`. */
export function countPartnerships(
  partnerCount: PairMatrix<number>,
  mode: Mode,
  players: PairingPlayer[],
  fixedPairs: FixedPair[],
): PartnershipCounts {
  const teamCounts = listValidTeams(mode, players, fixedPairs).map(
    ([firstIndex, secondIndex]) => partnerCount[firstIndex][secondIndex],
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
    history.partnerCount = createPairMatrix(history.partnerCount.length);
    history.partnerResetCount += 1;
  }
}
