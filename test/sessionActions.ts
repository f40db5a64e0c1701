// Random actions on the active session, for property tests.
import * as fc from "fast-check";

import type { ReduxStore } from "@/slices/reduxStore";
import { addPlayer, removeRound, setPlayerStatus, setWinner } from "@/slices/sessionSlice";
import { generateNextRound, regenerateRound } from "@/slices/sessionThunks";

import { getActiveSession } from "./seededReduxStore";

const ACTION_TYPES = [
  "generate",
  "regenerate",
  "remove",
  "win",
  "arrive",
  "leave",
  "rejoin",
] as const;

export interface SessionAction {
  type: (typeof ACTION_TYPES)[number];
  /** Selects the player, match or side to which the action applies, modulo their count. */
  targetIndex: number;
}

export const sessionActionArbitrary: fc.Arbitrary<SessionAction> = fc.record({
  type: fc.oneof(fc.constant("generate"), {
    arbitrary: fc.constantFrom(...ACTION_TYPES),
    weight: 3,
  }),
  targetIndex: fc.nat(1000),
});

export function dispatchSessionAction(reduxStore: ReduxStore, action: SessionAction) {
  const { id: sessionId, players, rounds } = getActiveSession(reduxStore);
  const selectTarget = <Item>(items: Item[]) => items[action.targetIndex % items.length];
  const { id, gender } = selectTarget(players);
  const actionByType = {
    generate: generateNextRound(rounds.length + 1),
    regenerate: regenerateRound(),
    remove: removeRound(rounds.length),
    win: setWinner({ sessionId, roundNumber: rounds.length, court: 1, winner: "A" }),
    arrive: addPlayer({ gender }),
    leave: setPlayerStatus({ id, status: "left" }),
    rejoin: setPlayerStatus({ id, status: "active" }),
  };
  reduxStore.dispatch(actionByType[action.type]);
}
