// A deterministic Redux store with the production middleware, for tests and the tools in dev/.
import { createRandomSource } from "@/lib/pairing/random";
import type { Session } from "@/lib/session/schema";
import { loadReduxStore } from "@/services/launch";
import type { PersistenceDependencies } from "@/services/persistence";
import type { ReduxStore } from "@/slices/reduxStore";
import { selectActiveSession } from "@/slices/selectors";

import { InMemoryStore } from "./InMemoryStore";
import { ManualClock } from "./ManualClock";

export interface SeededDependencies extends PersistenceDependencies {
  store: InMemoryStore;
  /** By `backupId`. */
  backupStores: Record<string, InMemoryStore>;
  loggedErrors: { message: string; cause: unknown }[];
  clock: ManualClock;
}

export function createSeededDependencies(seed: number = 1, startTime?: Date): SeededDependencies {
  const random = createRandomSource(seed);
  const createHexDigit = (): string => Math.floor(random() * 16).toString(16);
  const clock = new ManualClock(startTime);
  const backupStores: SeededDependencies["backupStores"] = {};
  const loggedErrors: SeededDependencies["loggedErrors"] = [];
  return {
    store: new InMemoryStore(),
    backupStores,
    createBackupStore: (backupId) => (backupStores[backupId] ??= new InMemoryStore()),
    loggedErrors,
    logError: (message, cause) => loggedErrors.push({ message, cause }),
    createUuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createHexDigit),
    clock,
    getCurrentTime: clock.getCurrentTime,
  };
}

export async function loadReadyReduxStore(
  dependencies: PersistenceDependencies,
): Promise<ReduxStore> {
  const result = await loadReduxStore(dependencies);
  if (result.status !== "ready") {
    throw new Error(`loadReduxStore failed with "${result.failure}"`);
  }
  return result.reduxStore;
}

export function getActiveSession(reduxStore: ReduxStore): Session {
  const session = selectActiveSession(reduxStore.getState());
  if (!session) {
    throw new Error("reduxStore has no active session");
  }
  return session;
}

/** Resolves after all pending promise callbacks, including in-memory writes, have run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createStoredDependencies(storedValue: string): SeededDependencies {
  return { ...createSeededDependencies(), store: new InMemoryStore(storedValue) };
}

/** Launches with `storedValue`, and resolves after any write at launch. */
export async function loadStoredValue(
  storedValue: string,
): Promise<SeededDependencies & { reduxStore: ReduxStore }> {
  const dependencies = createStoredDependencies(storedValue);
  const reduxStore = await loadReadyReduxStore(dependencies);
  await flushPromises();
  return { ...dependencies, reduxStore };
}

export function listBackups({ backupStores }: SeededDependencies): (string | null)[] {
  return Object.values(backupStores).map((store) => store.value);
}
