import type { PairHistory, PairMatrix } from "./types";

/** Added for each time that two partners have already partnered in this partner cycle. */
const PARTNER_WEIGHT = 10;
/** Added for each time that two opponents have already been opponents. */
export const OPPONENT_WEIGHT = 3;
/** Added when two opponents were also opponents in the previous round. */
const REMATCH_PENALTY = 50;

/** The weighted cost of every pair, computed once a round so that scoring is only lookups. */
export interface CostTable {
  teamSize: number;
  partnerCost: PairMatrix<number>;
  opponentCost: PairMatrix<number>;
}

export function createCostTable(history: PairHistory, teamSize: number): CostTable {
  return {
    teamSize,
    partnerCost: history.partnerCount.map((row) => row.map((count) => PARTNER_WEIGHT * count)),
    opponentCost: history.opponentCount.map((row, player) =>
      row.map((count, opponent) => {
        const isRematch = history.lastOpponentRound[player][opponent] === history.roundCount;
        return OPPONENT_WEIGHT * count + (isRematch ? REMATCH_PENALTY : 0);
      }),
    ),
  };
}

/** The score function: lower is better. See `Layout` for the order of `slots`. */
export function scoreCourt(costs: CostTable, slots: number[], courtIndex: number): number {
  const { teamSize, partnerCost, opponentCost } = costs;
  const firstSlot = courtIndex * 2 * teamSize;
  if (teamSize === 1) {
    return opponentCost[slots[firstSlot]][slots[firstSlot + 1]];
  }
  const playerA1 = slots[firstSlot];
  const playerA2 = slots[firstSlot + 1];
  const playerB1 = slots[firstSlot + 2];
  const playerB2 = slots[firstSlot + 3];
  const opponentCostA1 = opponentCost[playerA1];
  const opponentCostA2 = opponentCost[playerA2];
  return (
    partnerCost[playerA1][playerA2] +
    partnerCost[playerB1][playerB2] +
    opponentCostA1[playerB1] +
    opponentCostA1[playerB2] +
    opponentCostA2[playerB1] +
    opponentCostA2[playerB2]
  );
}
