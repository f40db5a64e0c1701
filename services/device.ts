import { createContext } from "react";

import type { ShowDialog } from "./dialog";
import { createTapGuard, type TapGuard } from "./tapGuard";

/** What the screens take from the phone. The entry point supplies it. */
export interface DeviceDependencies {
  showDialog: ShowDialog;
  /** Speaks `message` through the screen reader. */
  announceMessage: (message: string) => void;
  getCurrentTime: () => Date;
  is24HourClock: () => boolean;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Reports each change to or from the foreground, until the returned function is called. */
  subscribeToAppState: (listener: () => void) => () => void;
}

export interface Device extends DeviceDependencies {
  tapGuard: TapGuard;
}

export const DeviceContext = createContext<Device | null>(null);

export function createDevice(dependencies: DeviceDependencies): Device {
  const tapGuard = createTapGuard(dependencies.getCurrentTime);
  return {
    ...dependencies,
    tapGuard,
    // A repeated tap on a dialog button reaches the screen behind the dialog.
    showDialog: (request) => dependencies.showDialog(request).finally(tapGuard.startBlocking),
  };
}
