import range from "lodash/range";

import { countCourtsInUse, createRestQueues, getPlayersPerMatch, getTeamSize } from "../courts";
import { selectPlayers, type Selection } from "../selection";
import type { FixedPair, PairingRequest } from "../types";

/** The selection of one rest queue, and the layout slots that hold its players. */
export interface QueueSlots extends Selection {
  /** `requiredIndexes`, then `tiedIndexes`: one player for each of `slotIndexes`. */
  playerIndexes: number[];
  courtSlotIndexes: number[];
  /** `courtSlotIndexes`, then one rest slot for each tied player who rests. */
  slotIndexes: number[];
}

/** Defines the allowed layouts of one round. */
export interface SearchSpace {
  teamSize: number;
  slotsPerMatchup: number;
  courtSlotCount: number;
  /** The court slots and the rest slots. */
  slotCount: number;
  queues: QueueSlots[];
  /** In Mixed Doubles, the man is first. */
  fixedPairs: FixedPair[];
  /** The court slots of each excluded set of matchups. */
  excludedLayouts: number[][];
}

/**
 * The rest queue that owns a court slot. The queues take the slots in turn, and a player moves only
 * between the slots of their own queue, so every Mixed Doubles team is one man and one woman.
 */
function getQueueIndex(slotIndex: number, queueCount: number): number {
  return slotIndex % queueCount;
}

function assignSlots(selections: Selection[], courtSlotCount: number): QueueSlots[] {
  let slotCount = courtSlotCount;
  return selections.map(({ requiredIndexes, tiedIndexes, openSlotCount }, queueIndex) => {
    const courtSlotIndexes = range(courtSlotCount).filter(
      (slotIndex) => getQueueIndex(slotIndex, selections.length) === queueIndex,
    );
    const restSlotIndexes = range(slotCount, slotCount + tiedIndexes.length - openSlotCount);
    slotCount += restSlotIndexes.length;
    return {
      requiredIndexes,
      tiedIndexes,
      openSlotCount,
      playerIndexes: requiredIndexes.concat(tiedIndexes),
      courtSlotIndexes,
      slotIndexes: courtSlotIndexes.concat(restSlotIndexes),
    };
  });
}

/** The slots to which the player in court slot `slotIndex` may move. Only tied players rest. */
export function listAllowedSlots(
  { queues }: SearchSpace,
  slotIndex: number,
  playerIndex: number,
): number[] {
  const queue = queues[getQueueIndex(slotIndex, queues.length)];
  return queue.tiedIndexes.includes(playerIndex) ? queue.slotIndexes : queue.courtSlotIndexes;
}

function orderFixedPairs({ players, fixedPairs }: PairingRequest): FixedPair[] {
  return fixedPairs.map(([firstIndex, secondIndex]) =>
    players.some((player) => player.index === firstIndex && player.gender === "F")
      ? [secondIndex, firstIndex]
      : [firstIndex, secondIndex],
  );
}

/** @throws RangeError if the players without a forced rest cannot fill one court. */
export function createSearchSpace(request: PairingRequest): SearchSpace {
  const { mode, players, forcedRestingIndexes } = request;
  const eligiblePlayers = players.filter((player) => !forcedRestingIndexes.includes(player.index));
  const usedCourtCount = countCourtsInUse(mode, request.courtNumbers.length, eligiblePlayers);
  if (usedCourtCount === 0) {
    throw new RangeError(
      `players must fill at least one court in mode "${mode}", received ${eligiblePlayers.length}`,
    );
  }
  const courtSlotCount = usedCourtCount * getPlayersPerMatch(mode);
  const selections = createRestQueues(mode, players).map((queue) =>
    selectPlayers(queue.players, usedCourtCount * queue.slotsPerCourt, forcedRestingIndexes),
  );
  const queues = assignSlots(selections, courtSlotCount);
  return {
    teamSize: getTeamSize(mode),
    slotsPerMatchup: getPlayersPerMatch(mode),
    courtSlotCount,
    slotCount: queues.reduce((count, queue) => count + queue.slotIndexes.length, 0),
    queues,
    fixedPairs: orderFixedPairs(request),
    excludedLayouts: request.excludedMatchups
      .filter((matchups) => matchups.length === usedCourtCount)
      .map((matchups) => matchups.flatMap(({ sideA, sideB }) => [...sideA, ...sideB])),
  };
}
