// Connects Redux to a `Store`. docs/storage.md lists the redux-persist defaults replaced here.
import { freeze, type Reducer } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { persistReducer, persistStore, type Storage } from "redux-persist";

import { MAX_STORED_BYTES } from "@/constants/limits";
import { getByteLength } from "@/lib/session/capacity";
import { createReduxStore, type ReduxStore, type ThunkDependencies } from "@/slices/reduxStore";
import { sessionSlice } from "@/slices/sessionSlice";
import type { SessionState } from "@/slices/sessionState";
import { setDamage, setWriteStatus, type Damage } from "@/slices/storageSlice";

import type { Store } from "./Store";
import { serializeState } from "./storedState";
import { WriteQueue } from "./WriteQueue";

export interface PersistenceDependencies extends ThunkDependencies {
  store: Store;
  /** Returns a separate `Store` for each `backupId`. */
  createBackupStore: (backupId: string) => Store;
  logError: (message: string, cause: unknown) => void;
}

export interface Persistence {
  reduxStore: ReduxStore;
  /** Cancels the retries, which could otherwise overwrite the writes of a later Redux store. */
  stopWriting: () => void;
}

async function saveState(store: Store, state: SessionState): Promise<void> {
  const serializedState = serializeState(state);
  const byteLength = getByteLength(serializedState);
  if (byteLength > MAX_STORED_BYTES) {
    throw new RangeError(
      `serializedState must be at most ${MAX_STORED_BYTES} bytes, received ${byteLength}`,
    );
  }
  await store.save(serializedState);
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

/** Calls `listener` during each dispatch that changes the selected value, compared shallowly. */
function subscribeToChanges(
  reduxStore: ReduxStore,
  selectValue: () => unknown,
  listener: () => void,
): void {
  let previousValue = selectValue();
  reduxStore.subscribe(() => {
    const value = selectValue();
    // `flush` dispatches an action that copies the state, so comparing references would recurse.
    if (!shallowEqual(value, previousValue)) {
      previousValue = value;
      listener();
    }
  });
}

/**
 * Resolves after rehydration with `initialState`. From then on each change is written without a
 * timer delay. `initialState` itself is written only if `damage` is set.
 */
export async function startPersistence(
  dependencies: PersistenceDependencies,
  initialState: SessionState,
  damage: Damage | null = null,
): Promise<Persistence> {
  const { store, logError } = dependencies;
  const writeQueue = new WriteQueue<SessionState>({
    storedState: damage ? null : initialState,
    writeState: (state) => saveState(store, state),
    onSuccess: () => reduxStore.dispatch(setWriteStatus("ok")),
    onFailure: (cause) => {
      logError("Store.save failed", cause);
      reduxStore.dispatch(setWriteStatus("failed"));
    },
  });
  const reducer = createPersistedReducer({
    // Immer would otherwise freeze every saved session during the first tap.
    getItem: async () => freeze(initialState, true),
    // Copied, because redux-persist adds `_persist` to the object that it passes, and mutates it.
    setItem: async (_key: string, { activeSession, savedSessions, regulars }: SessionState) =>
      writeQueue.enqueueState({ activeSession, savedSessions, regulars }),
    removeItem: () => store.clear(),
  });
  const reduxStore: ReduxStore = createReduxStore(dependencies, reducer);
  const { dispatch, getState } = reduxStore;

  dispatch(setDamage(damage));
  subscribeToChanges(
    reduxStore,
    () => getState().storage.retryRequestCount,
    () => writeQueue.writeLatestState(),
  );
  await new Promise<void>((resolve) => {
    const persistor = persistStore(reduxStore, null, resolve);
    subscribeToChanges(reduxStore, () => getState().session, persistor.flush);
  });
  return { reduxStore, stopWriting: () => writeQueue.stopWriting() };
}
