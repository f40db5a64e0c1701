import { useEffect, useState } from "react";

import {
  createUnpersistedStore,
  eraseStoredState,
  loadReduxStore,
  type LoadResult,
  type PersistenceDependencies,
} from "@/services/persistence";

interface StoreLoader {
  /** `null` while a load or an erase is in progress. */
  result: LoadResult | null;
  retryLoad: () => void;
  eraseState: () => void;
  continueWithoutSaving: () => void;
}

/** Loads on mount. Later values of `initialDependencies` are ignored. */
export function useStoreLoader(initialDependencies: PersistenceDependencies): StoreLoader {
  const [dependencies] = useState(initialDependencies);
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    void loadReduxStore(dependencies).then(setResult);
  }, [dependencies]);

  function trackOperation(operation: Promise<LoadResult>): void {
    setResult(null);
    void operation.then(setResult);
  }

  return {
    result,
    retryLoad: () => trackOperation(loadReduxStore(dependencies)),
    eraseState: () => trackOperation(eraseStoredState(dependencies)),
    continueWithoutSaving: () =>
      setResult({ status: "ready", reduxStore: createUnpersistedStore(dependencies) }),
  };
}
