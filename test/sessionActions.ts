// Random actions on the active session, for property tests.
import * as fc from "fast-check";

import { listMatchPlayerIds } from "@/lib/session/rounds";
import type { ReduxStore } from "@/slices/reduxStore";
import * as actions from "@/slices/sessionSlice";
import { generateNextRound, regenerateRound, swapPlayers, undoSwap } from "@/slices/sessionThunks";

import { getActiveSession } from "./seededReduxStore";

const WEIGHT_BY_TYPE = {
  generate: 9,
  regenerate: 3,
  removeRound: 1,
  win: 1,
  arrive: 2,
  leave: 2,
  rejoin: 1,
  rename: 1,
  removePlayer: 1,
  setCourts: 1,
  swap: 3,
  undoSwap: 1,
  requestRest: 3,
  cancelRest: 1,
  setPair: 3,
  clearPair: 1,
};

export interface SessionAction {
  type: keyof typeof WEIGHT_BY_TYPE;
  /** Selects the player or match to which the action applies, modulo their count. */
  targetIndex: number;
  /** Selects the second player of a swap or a fixed pair. */
  otherIndex: number;
  courtNumbers: number[];
}

export const sessionActionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(WEIGHT_BY_TYPE).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  targetIndex: fc.nat(1000),
  otherIndex: fc.nat(1000),
  courtNumbers: fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 8 }),
}) as fc.Arbitrary<SessionAction>;

export function dispatchSessionAction(reduxStore: ReduxStore, action: SessionAction) {
  const {
    id: sessionId,
    players,
    rounds,
    requestedRestIds = [],
    fixedPairs = [],
  } = getActiveSession(reduxStore);
  const selectTarget = <Item>(items: Item[]) => items[action.targetIndex % items.length];
  const id = selectTarget(players)?.id;
  const otherId = players[action.otherIndex % players.length]?.id;
  const leftId = selectTarget(players.filter((player) => player.status === "left"))?.id;
  const matches = rounds.at(-1)?.matches ?? [];
  const court = selectTarget(matches)?.court;
  const actionByType = {
    generate: generateNextRound(rounds.length + 1),
    regenerate: regenerateRound(),
    removeRound: actions.removeRound(rounds.length),
    win: actions.setWinner({ sessionId, roundNumber: rounds.length, court, winner: "A" }),
    arrive: actions.addPlayer({ gender: selectTarget(["M", "F"]) }),
    leave: actions.setPlayerStatus({ id, status: "left" }),
    rejoin: actions.setPlayerStatus({ id: leftId, status: "active" }),
    rename: actions.renamePlayer({ id, label: `Name ${action.otherIndex}` }),
    removePlayer: actions.removePlayer(players.at(-1)?.id),
    setCourts: actions.setCourts(action.courtNumbers),
    swap: swapPlayers(selectTarget(matches.flatMap(listMatchPlayerIds)), otherId),
    undoSwap: undoSwap(),
    requestRest: actions.requestRest(id),
    cancelRest: actions.cancelRestRequest(selectTarget(requestedRestIds)),
    setPair: actions.setFixedPair([id, otherId]),
    clearPair: actions.clearFixedPair(selectTarget(fixedPairs.flat())),
  };
  reduxStore.dispatch(actionByType[action.type]);
}
