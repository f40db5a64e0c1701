import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import type { Session } from "@/lib/session/schema";

import { addSession, discardSession, reopenLastSession } from "./sessionSlice";

/** Holds a discarded session for Undo, until the next session or launch. Not persisted. */
export const discardSlice = createSlice({
  name: "discardedSession",
  initialState: null as Session | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(discardSession, (_state, { payload: session }) => session)
      .addMatcher(isAnyOf(addSession, reopenLastSession), () => null),
});
