// Predicts who may play in later rounds. That depends on who played before, not on their matchups.
import { recordGame, recordRest } from "../participation";
import { createSearchSpace } from "../search/searchSpace";
import type { PairingRequest } from "../types";
import { createPlayerMask, mergeMasks, type PlayerMask } from "./playerMask";

/** The selection of one round, over all rest queues. */
export interface SelectionNode {
  request: PairingRequest;
  requiredMask: PlayerMask;
  tiedMask: PlayerMask;
  /** The number of tied players who rest. */
  restSlotCount: number;
  /** Caches the next round's selection for each set of playing players. */
  children: Map<PlayerMask, SelectionNode>;
}

export function createSelectionNode(request: PairingRequest): SelectionNode {
  const { players } = request;
  const { queues, slotCount, courtSlotCount } = createSearchSpace(request);
  return {
    request,
    requiredMask: mergeMasks(
      queues.map((queue) => createPlayerMask(players, queue.requiredIndexes)),
    ),
    tiedMask: mergeMasks(queues.map((queue) => createPlayerMask(players, queue.tiedIndexes))),
    restSlotCount: slotCount - courtSlotCount,
    children: new Map(),
  };
}

function createChildNode(request: PairingRequest, playingMask: PlayerMask): SelectionNode {
  const players = request.players.map((player) => ({ ...player }));
  players.forEach((player, bitIndex) => {
    if (playingMask & (1 << bitIndex)) {
      // The selection does not depend on the court number.
      recordGame(player, request.courtNumbers[0]);
    } else {
      recordRest(player);
    }
  });
  return createSelectionNode({
    ...request,
    players,
    forcedRestingIndexes: [],
    excludedMatchups: [],
  });
}

/** Returns the selection that follows a round of `node` in which `playingMask` played. */
export function getChildNode(node: SelectionNode, playingMask: PlayerMask): SelectionNode {
  let child = node.children.get(playingMask);
  if (child === undefined) {
    child = createChildNode(node.request, playingMask);
    node.children.set(playingMask, child);
  }
  return child;
}
