import type { PayloadAction } from "@reduxjs/toolkit";

import { mergeRegulars } from "@/lib/session/regulars";
import type { Person } from "@/lib/session/schema";

import type { SessionState } from "./sessionState";

/** A session holds its own copy of each name, so none of these changes a session. */
export const regularReducers = {
  addRegulars(state: SessionState, { payload: people }: PayloadAction<Person[]>): void {
    state.regulars = mergeRegulars(state.regulars, people);
  },
  updateRegular(
    state: SessionState,
    { payload }: PayloadAction<{ label: string; regular: Person }>,
  ): void {
    const otherRegulars = state.regulars.filter(({ label }) => label !== payload.label);
    state.regulars = mergeRegulars(otherRegulars, [payload.regular]);
  },
  removeRegular(state: SessionState, { payload: label }: PayloadAction<string>): void {
    state.regulars = state.regulars.filter((regular) => regular.label !== label);
  },
};
