import { createContext, use } from "react";

import type { ShowDialog } from "@/services/dialog";

export interface Device {
  showDialog: ShowDialog;
  /** Speaks `message` through the screen reader. */
  announceMessage: (message: string) => void;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error("useDevice must be called inside a DeviceContext provider");
  }
  return device;
}
