// Connects Redux to a `Store`. docs/storage.md lists the redux-persist defaults replaced here.
import { freeze, type Reducer } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { persistReducer, persistStore, type Storage } from "redux-persist";

import { EMPTY_SESSION_STATE, sessionSlice, type SessionState } from "@/slices/sessionSlice";
import {
  setCorruptionNoticeVisible,
  setWriteStatus,
  type WriteStatus,
} from "@/slices/storageSlice";
import { createReduxStore, type ReduxStore, type ThunkDependencies } from "@/store";

import { parseState, serializeState } from "./schema";
import type { Store } from "./Store";

export interface PersistenceDependencies extends ThunkDependencies {
  store: Store;
  /** Receives a corrupt value before it is overwritten. */
  backupStore: Store;
}

/** After each of these the stored value is unchanged. */
export type LoadFailure = "readFailed" | "backupFailed" | "newerVersion" | "eraseFailed";

export type LoadResult =
  { status: "ready"; reduxStore: ReduxStore } | { status: "failed"; failure: LoadFailure };

/** Keeps one write in flight. Of the states queued meanwhile, only the latest is written. */
function createWriteQueue(
  store: Store,
  onWriteSettled: (status: WriteStatus) => void,
): (state: SessionState) => Promise<void> {
  let pendingState: SessionState | null = null;
  let isWriting = false;

  return async (state) => {
    // redux-persist mutates and reuses the object that it passes.
    pendingState = { ...state };
    if (isWriting) {
      return;
    }
    isWriting = true;
    while (pendingState !== null) {
      const nextState: SessionState = pendingState;
      pendingState = null;
      try {
        await store.save(serializeState(nextState));
        onWriteSettled("ok");
      } catch {
        onWriteSettled("failed");
      }
    }
    isWriting = false;
  };
}

function createPersistedReducer(storage: Storage): Reducer<SessionState> {
  const config = {
    key: sessionSlice.name,
    storage,
    // The default timeout rehydrates with the initial state, and then writes it.
    timeout: 0,
    // The default encodes each field and then the whole object. `serializeState` encodes once.
    serialize: false,
    deserialize: false,
  };
  // The cast hides the `_persist` field, which only redux-persist reads.
  return persistReducer(config, sessionSlice.reducer) as unknown as Reducer<SessionState>;
}

/** Resolves after rehydration. From then on each change is written without a timer delay. */
function startPersistor(reduxStore: ReduxStore): Promise<void> {
  return new Promise((resolve) => {
    const persistor = persistStore(reduxStore, null, resolve);
    let flushedState = reduxStore.getState().session;
    reduxStore.subscribe(() => {
      const { session } = reduxStore.getState();
      // `flush` dispatches an action that copies the state, so comparing references would recurse.
      if (!shallowEqual(session, flushedState)) {
        flushedState = session;
        void persistor.flush();
      }
    });
  });
}

async function createPersistedStore(
  dependencies: PersistenceDependencies,
  validatedState: SessionState,
): Promise<ReduxStore> {
  const enqueueWrite = createWriteQueue(dependencies.store, (status) =>
    reduxStore.dispatch(setWriteStatus(status)),
  );
  const reducer = createPersistedReducer({
    // Immer would otherwise freeze every saved session during the first tap.
    getItem: async () => freeze(validatedState, true),
    setItem: (_key: string, state: SessionState) => enqueueWrite(state),
    removeItem: () => dependencies.store.clear(),
  });
  const reduxStore: ReduxStore = createReduxStore(dependencies, reducer);
  await startPersistor(reduxStore);
  return reduxStore;
}

async function recoverFromCorruption(
  dependencies: PersistenceDependencies,
  corruptValue: string,
): Promise<LoadResult> {
  try {
    await dependencies.backupStore.save(corruptValue);
  } catch {
    return { status: "failed", failure: "backupFailed" };
  }
  const reduxStore = await createPersistedStore(dependencies, EMPTY_SESSION_STATE);
  reduxStore.dispatch(setCorruptionNoticeVisible(true));
  return { status: "ready", reduxStore };
}

/** Writes nothing over a value that has not been validated or backed up. */
export async function loadReduxStore(dependencies: PersistenceDependencies): Promise<LoadResult> {
  try {
    const storedValue = (await dependencies.store.load()) ?? serializeState(EMPTY_SESSION_STATE);
    const result = parseState(storedValue);
    switch (result.status) {
      case "valid":
        return {
          status: "ready",
          reduxStore: await createPersistedStore(dependencies, result.state),
        };
      case "corrupt":
        return await recoverFromCorruption(dependencies, storedValue);
      case "newerVersion":
        return { status: "failed", failure: "newerVersion" };
    }
  } catch {
    return { status: "failed", failure: "readFailed" };
  }
}

export async function eraseStoredState(dependencies: PersistenceDependencies): Promise<LoadResult> {
  try {
    await dependencies.store.clear();
  } catch {
    return { status: "failed", failure: "eraseFailed" };
  }
  return {
    status: "ready",
    reduxStore: await createPersistedStore(dependencies, EMPTY_SESSION_STATE),
  };
}

export function createUnpersistedStore(dependencies: ThunkDependencies): ReduxStore {
  const reduxStore = createReduxStore(dependencies);
  reduxStore.dispatch(setWriteStatus("disabled"));
  return reduxStore;
}
