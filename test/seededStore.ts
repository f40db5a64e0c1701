// A deterministic Redux store with the production middleware, for tests and the tools in dev/.
import { createRandomSource } from "@/lib/pairing/random";
import type { Session } from "@/lib/session/schema";
import { loadReduxStore, type PersistenceDependencies } from "@/services/persistence";
import { selectActiveSession } from "@/slices/selectors";
import type { ReduxStore } from "@/store";

import { InMemoryStore } from "./InMemoryStore";

export interface SeededDependencies extends PersistenceDependencies {
  store: InMemoryStore;
  backupStore: InMemoryStore;
}

/** In local time, so that formatted dates are the same in every time zone. */
const DEFAULT_START_TIME = new Date(2027, 0, 5, 18, 0);
const CLOCK_STEP_MS = 12 * 60 * 1000;

/** The clock returns `startTime` first, and advances 12 minutes on each read. */
export function createSeededDependencies(
  seed: number = 1,
  startTime: Date = DEFAULT_START_TIME,
): SeededDependencies {
  const random = createRandomSource(seed);
  const createHexDigit = (): string => Math.floor(random() * 16).toString(16);
  let clockReadCount = 0;
  return {
    store: new InMemoryStore(),
    backupStore: new InMemoryStore(),
    createUuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createHexDigit),
    getCurrentTime: () => new Date(startTime.getTime() + CLOCK_STEP_MS * clockReadCount++),
  };
}

export async function loadReadyStore(dependencies: PersistenceDependencies): Promise<ReduxStore> {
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
