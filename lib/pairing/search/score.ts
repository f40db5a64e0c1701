import { createPairMatrix } from "../pairMatrix";
import type { PairingRequest, PairMatrix } from "../types";
import type { Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

/** Scores are integers in units of 1/64 point, because an interpreter allocates for a fraction. */
export const POINT = 64;

/** For each time that two partners have already partnered in this partner cycle. */
const PARTNER_COST = 10 * POINT;
/** For each time that two opponents have already been opponents. */
const OPPONENT_COST = 3 * POINT;
/** For two opponents who were also opponents in the previous round. */
const REMATCH_COST = 50 * POINT;
/** For a team from the previous round, which would otherwise cost 0 after a partner reset. */
const CONSECUTIVE_TEAM_COST = 20 * POINT;
/** For two players who have shared a court. With at most 48 pairs, this only breaks ties. */
const SHARED_COURT_COST = 1;
/** For a member of a fixed pair who has another partner. */
const SEPARATED_MEMBER_COST = 1000 * POINT;

/** The cost of every pair in each role, computed once a round so that scoring is only lookups. */
interface CostTable {
  partnerCost: PairMatrix<number>;
  opponentCost: PairMatrix<number>;
}

/**
 * The score function: the cost of `playerIndex` with the partner and the opponents of `slotIndex`,
 * or 0 in a rest slot. A player of another team is scored as if swapped into the slot.
 */
export type SlotScorer = (layout: Layout, slotIndex: number, playerIndex: number) => number;

function createCostTable({ players, pairHistory, fixedPairs }: PairingRequest): CostTable {
  const { roundCount, partnerCount, opponentCount, lastPartnerRound, lastOpponentRound } =
    pairHistory;
  const partnerCost = createPairMatrix(partnerCount.length);
  const opponentCost = createPairMatrix(partnerCount.length);
  for (const { index: firstIndex } of players) {
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const partnerRound = lastPartnerRound[firstIndex][secondIndex];
      const opponentRound = lastOpponentRound[firstIndex][secondIndex];
      if (partnerRound > 0 || opponentRound > 0) {
        partnerCost[firstIndex][secondIndex] = partnerCost[secondIndex][firstIndex] =
          PARTNER_COST * partnerCount[firstIndex][secondIndex] +
          (partnerRound === roundCount ? CONSECUTIVE_TEAM_COST : 0) +
          SHARED_COURT_COST;
        opponentCost[firstIndex][secondIndex] = opponentCost[secondIndex][firstIndex] =
          OPPONENT_COST * opponentCount[firstIndex][secondIndex] +
          (opponentRound === roundCount ? REMATCH_COST : 0) +
          SHARED_COURT_COST;
      }
    }
  }
  for (const pair of fixedPairs) {
    for (const memberIndex of pair) {
      for (const { index } of players) {
        partnerCost[memberIndex][index] += SEPARATED_MEMBER_COST;
        partnerCost[index][memberIndex] += SEPARATED_MEMBER_COST;
      }
    }
    partnerCost[pair[0]][pair[1]] = partnerCost[pair[1]][pair[0]] = 0;
  }
  return { partnerCost, opponentCost };
}

export function createSlotScorer(request: PairingRequest, space: SearchSpace): SlotScorer {
  const { partnerCost, opponentCost } = createCostTable(request);
  const { teamSize, courtSlotCount } = space;
  return (layout, slotIndex, playerIndex) => {
    if (slotIndex >= courtSlotCount) {
      return 0;
    }
    const costByOpponent = opponentCost[playerIndex];
    // A matchup starts at a multiple of its 2 or 4 slots, so XOR gives its other slots.
    if (teamSize === 1) {
      return costByOpponent[layout[slotIndex ^ 1]];
    }
    const firstOpponentIndex = layout[slotIndex ^ 2];
    const secondOpponentIndex = layout[slotIndex ^ 3];
    return (
      partnerCost[playerIndex][layout[slotIndex ^ 1]] +
      costByOpponent[firstOpponentIndex === playerIndex ? layout[slotIndex] : firstOpponentIndex] +
      costByOpponent[secondOpponentIndex === playerIndex ? layout[slotIndex] : secondOpponentIndex]
    );
  };
}

/** Sums the costs of all pairs who share a court. Stops once the sum reaches `bound`. */
export function scoreLayout(
  scoreSlot: SlotScorer,
  layout: Layout,
  bound: number = Infinity,
): number {
  let slotScoreSum = 0;
  for (let slotIndex = 0; slotIndex < layout.length && slotScoreSum < 2 * bound; slotIndex++) {
    slotScoreSum += scoreSlot(layout, slotIndex, layout[slotIndex]);
  }
  // Each pair is in the scores of both its slots.
  return slotScoreSum / 2;
}
