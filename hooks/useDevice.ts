import { use } from "react";

import { DeviceContext, type Device } from "@/services/device";

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error("useDevice must be called inside a DeviceContext provider");
  }
  return device;
}
