import { countCourtsInUse, createRestQueues, getPlayersPerMatch, getTeamSize } from "./courts";
import { createCostTable, type CostTable } from "./score";
import { selectPlayers, type Selection } from "./selection";
import type { Matchup, PairingRequest } from "./types";

/** Defines the valid layouts of one round and their costs. */
export interface SearchSpace {
  /** The number of courts in use. */
  courtCount: number;
  teamSize: number;
  courtSlotCount: number;
  /** The indexes of all active players. */
  playerIndexes: number[];
  /** One selection for each rest queue. */
  selections: Selection[];
  costs: CostTable;
  /** Empty when no layout is excluded. */
  excludedMatchups: Matchup[];
}

/** False only for one singles court where the selection order determines both players. */
export function hasMultipleLayouts(space: SearchSpace): boolean {
  return (
    space.courtSlotCount > 2 ||
    space.selections.some(({ tiedIndexes, openSlotCount }) => tiedIndexes.length > openSlotCount)
  );
}

export function createSearchSpace(request: PairingRequest): SearchSpace {
  const { mode, players, excludedMatchups = [], fixedRestingIndexes = [] } = request;
  const eligiblePlayers = players.filter((player) => !fixedRestingIndexes.includes(player.index));
  const courtCount = countCourtsInUse(mode, request.courtCount, eligiblePlayers);
  if (courtCount === 0) {
    throw new RangeError(
      `players must fill at least one court in mode "${mode}", received ${eligiblePlayers.length}`,
    );
  }
  const teamSize = getTeamSize(mode);
  const space: SearchSpace = {
    courtCount,
    teamSize,
    courtSlotCount: courtCount * getPlayersPerMatch(mode),
    playerIndexes: players.map((player) => player.index),
    selections: createRestQueues(mode, eligiblePlayers).map((queue) =>
      selectPlayers(queue.players, courtCount * queue.slotsPerCourt),
    ),
    costs: createCostTable(request.pairHistory, teamSize),
    excludedMatchups: [],
  };
  return hasMultipleLayouts(space) ? { ...space, excludedMatchups } : space;
}
