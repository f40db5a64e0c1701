// Decides what to do with the stored value at launch.
import noop from "lodash/noop";

import { createReduxStore, type ThunkDependencies } from "@/slices/reduxStore";
import { EMPTY_SESSION_STATE } from "@/slices/sessionState";
import { setWriteStatus } from "@/slices/storageSlice";

import { startPersistence, type Persistence, type PersistenceDependencies } from "./persistence";
import { parseState } from "./storedState";

/** After each of these the stored value is unchanged. */
export type LoadFailure =
  | "readFailed"
  | "restartRequired"
  | "backupFailed"
  | "newerVersion"
  | "eraseFailed"
  | "internalError";

export type LoadResult =
  ({ status: "ready" } & Persistence) | { status: "failed"; failure: LoadFailure };

async function createReadyResult(
  ...parameters: Parameters<typeof startPersistence>
): Promise<LoadResult> {
  return { status: "ready", ...(await startPersistence(...parameters)) };
}

async function openStoredValue(
  dependencies: PersistenceDependencies,
  storedValue: string,
): Promise<LoadResult> {
  const { createBackupStore, createUuid, logError } = dependencies;
  const result = parseState(storedValue);
  if (result.status === "valid") {
    return createReadyResult(dependencies, result.state);
  }
  if (result.status === "newerVersion") {
    return { status: "failed", failure: "newerVersion" };
  }

  logError("The stored value failed validation", result.issues);
  try {
    await createBackupStore(createUuid()).save(storedValue);
  } catch (error) {
    logError("Store.save failed for the backup", error);
    return { status: "failed", failure: "backupFailed" };
  }
  return result.status === "damaged"
    ? createReadyResult(dependencies, result.state, { lostSessionCount: result.lostSessionCount })
    : createReadyResult(dependencies, EMPTY_SESSION_STATE, { lostSessionCount: null });
}

/**
 * Writes nothing over a value that has not been validated or backed up.
 *
 * @param hasReadFailed Whether a read has failed since launch. AsyncStorage on iOS then returns
 * `null` for the key until the next launch, so `null` no longer means a fresh install.
 */
export async function loadReduxStore(
  dependencies: PersistenceDependencies,
  hasReadFailed: boolean = false,
): Promise<LoadResult> {
  let storedValue: string | null;
  try {
    storedValue = await dependencies.store.load();
  } catch (error) {
    dependencies.logError("Store.load failed", error);
    return { status: "failed", failure: "readFailed" };
  }
  if (storedValue !== null) {
    return openStoredValue(dependencies, storedValue);
  }
  return hasReadFailed
    ? { status: "failed", failure: "restartRequired" }
    : createReadyResult(dependencies, EMPTY_SESSION_STATE);
}

export async function eraseStoredState(dependencies: PersistenceDependencies): Promise<LoadResult> {
  try {
    await dependencies.store.clear();
  } catch (error) {
    dependencies.logError("Store.clear failed", error);
    return { status: "failed", failure: "eraseFailed" };
  }
  return createReadyResult(dependencies, EMPTY_SESSION_STATE);
}

export function startWithoutPersistence(dependencies: ThunkDependencies): LoadResult {
  const reduxStore = createReduxStore(dependencies);
  reduxStore.dispatch(setWriteStatus("disabled"));
  return { status: "ready", reduxStore, stopWriting: noop };
}
