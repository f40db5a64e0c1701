import {
  configureStore,
  type Reducer,
  type Store as BaseReduxStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Session } from "@/lib/session/schema";
import type { SetupInput } from "@/lib/session/setup";

import { discardSlice } from "./discardSlice";
import { roundEditSlice, type RoundEditState } from "./roundEditSlice";
import { sessionSlice } from "./sessionSlice";
import type { SessionState } from "./sessionState";
import { setupSlice } from "./setupSlice";
import { storageSlice, type StorageState } from "./storageSlice";

export interface RootState {
  session: SessionState;
  discardedSession: Session | null;
  roundEdits: RoundEditState;
  setup: SetupInput;
  storage: StorageState;
}

export interface ThunkDependencies {
  /** Returns a version 4 UUID, used for session ids and pairing seeds. */
  createUuid: () => string;
  getCurrentTime: () => Date;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk = ThunkAction<void, RootState, ThunkDependencies, UnknownAction>;
export type ReduxStore = BaseReduxStore<RootState> & { dispatch: AppDispatch };

/** With the default `sessionReducer`, state lives in memory only. */
export function createReduxStore(
  dependencies: ThunkDependencies,
  sessionReducer: Reducer<SessionState> = sessionSlice.reducer,
): ReduxStore {
  return configureStore({
    reducer: {
      session: sessionReducer,
      discardedSession: discardSlice.reducer,
      roundEdits: roundEditSlice.reducer,
      setup: setupSlice.reducer,
      storage: storageSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks traverse every saved session on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
