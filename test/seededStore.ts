// A deterministic Redux store with the production middleware, for tests and the tools in dev/.
import { createRandomSource } from "@/lib/pairing/random";
import type { Session } from "@/lib/session/schema";
import { loadReduxStore, type PersistenceDependencies } from "@/services/persistence";
import { selectActiveSession } from "@/slices/selectors";
import type { ReduxStore } from "@/store";

import { InMemoryStore } from "./InMemoryStore";
import { ManualClock } from "./ManualClock";

export interface SeededDependencies extends PersistenceDependencies {
  store: InMemoryStore;
  backupStore: InMemoryStore;
  clock: ManualClock;
}

export function createSeededDependencies(seed: number = 1, startTime?: Date): SeededDependencies {
  const random = createRandomSource(seed);
  const createHexDigit = (): string => Math.floor(random() * 16).toString(16);
  const clock = new ManualClock(startTime);
  return {
    store: new InMemoryStore(),
    backupStore: new InMemoryStore(),
    createUuid: () => "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, createHexDigit),
    clock,
    getCurrentTime: clock.getCurrentTime,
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
