// Browser entry point for screenshots. It passes stand-ins for the phone's dependencies.

import { App } from "@/App";
import type { ShowDialog } from "@/services/dialog";
import type { Store } from "@/services/Store";
import { createSeededDependencies } from "@/test/seededReduxStore";
import { registerRootComponent } from "expo";
import noop from "lodash/noop";
import { useCallback, useState, type ReactElement } from "react";

import { PreviewDialog } from "./PreviewDialog";
import { PREVIEW_FAULT_KEY, PREVIEW_STATE_KEY, type PreviewFault } from "./storageKeys";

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

const previewDependencies = {
  ...createSeededDependencies(),
  getCurrentTime: () => new Date(),
  store: createLocalStorageStore(PREVIEW_STATE_KEY),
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
