import { useCallback, useEffect, useRef, useState } from "react";

import {
  eraseStoredState,
  loadReduxStore,
  startWithoutPersistence,
  type LoadResult,
} from "@/services/launch";
import type { PersistenceDependencies } from "@/services/persistence";

interface ReduxStoreLoader {
  /** `null` while a load or an erase is in progress. */
  result: LoadResult | null;
  retryLoad: () => void;
  eraseState: () => void;
  continueWithoutSaving: () => void;
}

/** Loads on mount. Later values of `initialDependencies` are ignored. */
export function useReduxStoreLoader(
  initialDependencies: PersistenceDependencies,
): ReduxStoreLoader {
  const [dependencies] = useState(initialDependencies);
  const [result, setResult] = useState<LoadResult | null>(null);
  const hasReadFailedRef = useRef(false);

  const awaitResult = useCallback(
    (operation: Promise<LoadResult>) => {
      operation.then(setResult, (error: unknown) => {
        dependencies.logError("Loading the Redux store threw an exception", error);
        setResult({ status: "failed", failure: "internalError" });
      });
    },
    [dependencies],
  );

  useEffect(() => awaitResult(loadReduxStore(dependencies)), [awaitResult, dependencies]);
  useEffect(() => (result?.status === "ready" ? result.stopWriting : undefined), [result]);

  function retryLoad(): void {
    if (result?.status === "failed" && result.failure === "readFailed") {
      hasReadFailedRef.current = true;
    }
    setResult(null);
    awaitResult(loadReduxStore(dependencies, hasReadFailedRef.current));
  }

  function eraseState(): void {
    setResult(null);
    awaitResult(eraseStoredState(dependencies));
  }

  return {
    result,
    retryLoad,
    eraseState,
    continueWithoutSaving: () => setResult(startWithoutPersistence(dependencies)),
  };
}
