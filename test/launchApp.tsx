import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Person, Session } from "@/lib/session/schema";

import { FakeDialog } from "./FakeDialog";
import { createSeededDependencies } from "./seededReduxStore";
import { serializeSessions } from "./storedValues";

/** The stand-ins for one phone. Storage outlives a launch, and Jest's fake timers are the clock. */
export function createTestDevice(storedValue: string | null = null) {
  const dependencies = createSeededDependencies(42);
  dependencies.store.value = storedValue;
  const appStateListeners = new Set<() => void>();
  const releaseWakeLock = jest.fn();
  return {
    ...dependencies,
    getCurrentTime: () => new Date(),
    is24HourClock: jest.fn(() => false),
    acquireWakeLock: jest.fn(() => releaseWakeLock),
    releaseWakeLock,
    subscribeToAppState: (listener: () => void) => {
      appStateListeners.add(listener);
      return () => void appStateListeners.delete(listener);
    },
    emitAppStateChange: () => act(async () => appStateListeners.forEach((listener) => listener())),
    dialog: new FakeDialog(),
    announceMessage: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export async function launchApp(device = createTestDevice()) {
  const { dialog, ...props } = device;
  render(<App {...props} showDialog={dialog.showDialog} />);
  await act(async () => {});
  return device;
}

export function launchWithSessions(...sessions: Session[]) {
  return launchApp(createTestDevice(serializeSessions(sessions)));
}

export function restartApp(device: TestDevice) {
  screen.unmount();
  return launchApp(device);
}

export function readStoredSessions({ store }: TestDevice): Session[] {
  return store.value === null ? [] : JSON.parse(store.value).sessions;
}

export function readStoredRegulars({ store }: TestDevice): Person[] {
  return JSON.parse(store.value ?? "").regulars;
}
