// Checks by backtracking that the unplayed teams of a partner cycle fill its remaining rounds with
// no repeated team and no rematch. A team is the `PlayerMask` of its two players.
import { listValidTeams } from "../pairHistory";
import type { Candidate, PairingRequest } from "../types";
import { createPlayerMask, getFirstPlayerMask, mergeMasks, type PlayerMask } from "./playerMask";
import { createSelectionNode, getChildNode, type SelectionNode } from "./selectionTree";

/** With more rounds left in the cycle, the backtracking tree is too large to search. */
const MAX_REMAINING_ROUND_COUNT = 6;
/** Bounds the work for all the candidates of a round together. */
const MAX_NODE_COUNT = 15000;

interface NodeBudget {
  remainingCount: number;
}

/** A future round whose matchups the backtracking is choosing. */
interface PartialRound {
  selection: SelectionNode;
  unplayedTeams: PlayerMask[];
  /** Side A and then side B of each matchup so far. */
  sides: PlayerMask[];
  previousSides: PlayerMask[];
  budget: NodeBudget;
}

/** Returns the players who opposed a member of `team` in the round of `sides`. */
function getOpponentMask(sides: PlayerMask[], team: PlayerMask): PlayerMask {
  let opponentMask = 0;
  for (let sideIndex = 0; sideIndex < sides.length; sideIndex++) {
    if (sides[sideIndex] & team) {
      opponentMask |= sides[sideIndex ^ 1];
    }
  }
  return opponentMask;
}

/** Tries each matchup, and then a rest, for the first player of `unassignedMask`. */
function canCompleteRound(
  round: PartialRound,
  unassignedMask: PlayerMask,
  restSlotCount: number,
): boolean {
  const { selection, unplayedTeams, sides, budget } = round;
  if (budget.remainingCount === 0) {
    return false;
  }
  budget.remainingCount -= 1;
  if (unassignedMask === 0) {
    return canCompleteCycle(selection, unplayedTeams, sides, budget);
  }

  const playerMask = getFirstPlayerMask(unassignedMask);
  for (let indexA = 0; indexA < unplayedTeams.length; indexA++) {
    const sideA = unplayedTeams[indexA];
    if (!(sideA & playerMask) || sideA & ~unassignedMask) {
      continue;
    }
    const unavailableMask = ~unassignedMask | sideA | getOpponentMask(round.previousSides, sideA);
    for (let indexB = 0; indexB < unplayedTeams.length; indexB++) {
      const sideB = unplayedTeams[indexB];
      if (sideB & unavailableMask) {
        continue;
      }
      sides.push(sideA, sideB);
      if (canCompleteRound(round, unassignedMask & ~sideA & ~sideB, restSlotCount)) {
        return true;
      }
      sides.length -= 2;
    }
  }
  const canRest = restSlotCount > 0 && (playerMask & selection.tiedMask) !== 0;
  return canRest && canCompleteRound(round, unassignedMask & ~playerMask, restSlotCount - 1);
}

/** Whether the `teams` that remain after a round of `sides` fill as many rounds as they could. */
function canCompleteCycle(
  selection: SelectionNode,
  teams: PlayerMask[],
  sides: PlayerMask[],
  budget: NodeBudget,
): boolean {
  const unplayedTeams = teams.filter((team) => !sides.includes(team));
  if (unplayedTeams.length < sides.length) {
    return true;
  }
  const nextSelection = getChildNode(selection, mergeMasks(sides));
  return canCompleteRound(
    { selection: nextSelection, unplayedTeams, sides: [], previousSides: sides, budget },
    nextSelection.requiredMask | nextSelection.tiedMask,
    nextSelection.restSlotCount,
  );
}

function findCompletingCandidates(
  request: PairingRequest,
  candidates: Candidate[],
  maxCount: number,
): Candidate[] {
  const { mode, players, pairHistory, fixedPairs } = request;
  const unplayedPairs = listValidTeams(mode, players, fixedPairs).filter(
    ([firstIndex, secondIndex]) => pairHistory.partnerCount[firstIndex][secondIndex] === 0,
  );
  const remainingRoundCount = Math.floor(
    unplayedPairs.length / (2 * candidates[0].matchups.length),
  );
  // A fixed pair is a team outside the cycle, so unplayed teams alone cannot fill its rounds.
  if (
    fixedPairs.length > 0 ||
    remainingRoundCount === 0 ||
    remainingRoundCount > MAX_REMAINING_ROUND_COUNT
  ) {
    return [];
  }

  const teams = unplayedPairs.map((pair) => createPlayerMask(players, pair));
  const selection = createSelectionNode(request);
  const budget = { remainingCount: MAX_NODE_COUNT };
  const completingCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    const sides = candidate.matchups
      .flatMap(({ sideA, sideB }) => [sideA, sideB])
      .map((side) => createPlayerMask(players, side));
    if (
      sides.every((side) => teams.includes(side)) &&
      canCompleteCycle(selection, teams, sides, budget)
    ) {
      completingCandidates.push(candidate);
    }
    if (completingCandidates.length === maxCount) {
      break;
    }
  }
  return completingCandidates;
}

/**
 * Returns the first `maxCount` candidates that are proven to complete the partner cycle or, if none
 * is, the first `maxCount` candidates.
 */
export function preferCycleCompletion(
  request: PairingRequest,
  candidates: Candidate[],
  maxCount: number,
): Candidate[] {
  if (candidates.length === 1) {
    return candidates;
  }
  const completingCandidates = findCompletingCandidates(request, candidates, maxCount);
  return completingCandidates.length > 0 ? completingCandidates : candidates.slice(0, maxCount);
}
