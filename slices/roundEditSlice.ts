import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import type { Regeneration } from "@/lib/session/regeneration";
import type { SwapRecord } from "@/lib/session/substitution";

import {
  addRound,
  addSession,
  addSwap,
  removePlayer,
  removeRound,
  removeSwap,
  reopenLastSession,
  replaceRound,
  setPlayerGender,
} from "./sessionSlice";

/** The edits to the current round since it was generated, or since launch. Not persisted. */
export interface RoundEditState {
  regeneration: Regeneration | null;
  /** The swaps since `regeneration`, oldest first. */
  swaps: SwapRecord[];
}

const initialState: RoundEditState = { regeneration: null, swaps: [] };

export const roundEditSlice = createSlice({
  name: "roundEdits",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(replaceRound, (_state, { payload }) => ({ regeneration: payload, swaps: [] }))
      .addCase(addSwap, (state, { payload: swap }) => {
        state.swaps.push(swap);
      })
      .addCase(removeSwap, (state) => {
        state.swaps.pop();
      })
      // A replaced layout can include the player, and is then no longer valid.
      .addMatcher(isAnyOf(removePlayer, setPlayerGender), (state) => {
        state.regeneration = null;
      })
      .addMatcher(
        isAnyOf(addRound, removeRound, addSession, reopenLastSession),
        () => initialState,
      ),
});
