import { countCourtsInUse, createRestQueues, getPlayersPerMatch, getTeamSize } from "./courts";
import { isValidTeam } from "./pairHistory";
import { createCostTable, type CostTable } from "./score";
import { selectPlayers, type Selection } from "./selection";
import type { FixedPair, Matchup, PairingRequest } from "./types";

/** Defines the valid layouts of one round and their costs. */
export interface SearchSpace {
  /** The number of courts in use. */
  courtCount: number;
  courtNumbers: number[];
  teamSize: number;
  courtSlotCount: number;
  /** The indexes of all active players. */
  playerIndexes: number[];
  /** One selection for each rest queue. */
  selections: Selection[];
  costs: CostTable;
  /** In Mixed Doubles, the man is first. */
  fixedPairs: FixedPair[];
  excludedMatchups: Matchup[][];
}

function orderFixedPairs({ mode, players, fixedPairs }: PairingRequest): FixedPair[] {
  return fixedPairs.map((pair) => {
    const [first, second] = players.filter((player) => pair.includes(player.index));
    return isValidTeam(mode, first, second)
      ? [first.index, second.index]
      : [second.index, first.index];
  });
}

export function createSearchSpace(request: PairingRequest): SearchSpace {
  const { mode, players, excludedMatchups, forcedRestingIndexes } = request;
  const eligiblePlayers = players.filter((player) => !forcedRestingIndexes.includes(player.index));
  const courtCount = countCourtsInUse(mode, request.courtNumbers.length, eligiblePlayers);
  if (courtCount === 0) {
    throw new RangeError(
      `players must fill at least one court in mode "${mode}", received ${eligiblePlayers.length}`,
    );
  }
  const teamSize = getTeamSize(mode);
  return {
    courtCount,
    courtNumbers: request.courtNumbers,
    teamSize,
    courtSlotCount: courtCount * getPlayersPerMatch(mode),
    playerIndexes: players.map((player) => player.index),
    selections: createRestQueues(mode, eligiblePlayers).map((queue) =>
      selectPlayers(queue.players, courtCount * queue.slotsPerCourt),
    ),
    costs: createCostTable(request.pairHistory, teamSize),
    fixedPairs: orderFixedPairs(request),
    excludedMatchups,
  };
}
