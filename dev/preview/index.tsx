// Browser entry point. It passes stand-ins for the phone's dependencies.

import { App } from "@/App";
import type { ShowDialog } from "@/services/dialog";
import type { Store } from "@/services/Store";
import type { ThunkDependencies } from "@/slices/reduxStore";
import { TAP_INTERVAL_MS } from "@/test/ManualClock";
import { createSeededDependencies } from "@/test/seededReduxStore";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import noop from "lodash/noop";
import { useCallback, useState, type ReactElement } from "react";

import { PreviewDialog } from "./PreviewDialog";
import {
  PREVIEW_FAULT_KEY,
  PREVIEW_SEEDED_KEY,
  PREVIEW_STATE_KEY,
  type PreviewFault,
} from "./storageKeys";

function throwIfFaultInjected(fault: PreviewFault): void {
  if (localStorage.getItem(PREVIEW_FAULT_KEY) === fault) {
    throw new Error(`injected "${fault}" fault`);
  }
}

function createLocalStorageStore(key: string): Store {
  return {
    load: async () => {
      throwIfFaultInjected("read");
      return localStorage.getItem(key);
    },
    save: async (serializedState) => {
      throwIfFaultInjected("write");
      localStorage.setItem(key, serializedState);
    },
    clear: async () => localStorage.removeItem(key),
  };
}

/** Seeded ids and times repeat on each load, so only the screenshots use them. */
function createThunkDependencies(): ThunkDependencies {
  if (localStorage.getItem(PREVIEW_SEEDED_KEY) === null) {
    return { createUuid: randomUUID, getCurrentTime: () => new Date() };
  }
  const { createUuid, clock } = createSeededDependencies();
  // A scripted click follows the previous one at once, and must not count as a repeated tap.
  window.addEventListener("pointerdown", () => clock.advanceTime(TAP_INTERVAL_MS), {
    capture: true,
  });
  return { createUuid, getCurrentTime: clock.getCurrentTime };
}

const previewDependencies = {
  ...createThunkDependencies(),
  store: createLocalStorageStore(PREVIEW_STATE_KEY),
  createBackupStore: (backupId: string) => createLocalStorageStore(`backup:${backupId}`),
  logError: console.error,
  // Screens call this from an effect, so an exception here reaches the error boundary.
  announceMessage: (message: string): void => {
    if (message.startsWith("Round")) {
      throwIfFaultInjected("crash");
    }
  },
  is24HourClock: () => false,
  acquireWakeLock: () => noop,
  subscribeToAppState: () => noop,
  hideSplashScreen: noop,
};

function PreviewApp(): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const showDialog = useCallback<ShowDialog>(
    (request) =>
      new Promise((resolve) => {
        setDialog(
          <PreviewDialog
            request={request}
            onClose={(value) => {
              setDialog(null);
              resolve(value);
            }}
          />,
        );
      }),
    [],
  );

  return (
    <>
      <App {...previewDependencies} showDialog={showDialog} />
      {dialog}
    </>
  );
}

registerRootComponent(PreviewApp);
