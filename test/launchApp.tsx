import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import type { Session } from "@/lib/session/schema";
import type { DialogRequest, ShowDialog } from "@/services/dialog";

import { createSeededDependencies } from "./seededStore";
import { serializeSessions } from "./storedValues";

/** Stands in for the native dialog. */
class FakeDialog {
  readonly requests: DialogRequest<unknown>[] = [];
  private closeDialog: ((label: string) => void) | null = null;

  showDialog: ShowDialog = (request) =>
    new Promise((resolve) => {
      this.requests.push(request);
      this.closeDialog = (label) => {
        const action = request.actions.find((candidate) => candidate.label === label);
        if (!action && label !== "Cancel") {
          throw new Error(`dialog "${request.title}" has no action with label "${label}"`);
        }
        this.closeDialog = null;
        resolve(action?.value ?? null);
      };
    });

  async chooseAction(label: string) {
    const { closeDialog } = this;
    if (!closeDialog) {
      throw new Error(`no dialog is open for action "${label}"`);
    }
    await act(async () => closeDialog(label));
  }
}

/** The stand-ins for one phone. Storage outlives a launch. */
export function createTestDevice(storedValue: string | null = null) {
  const dependencies = createSeededDependencies(42);
  dependencies.store.value = storedValue;
  return {
    ...dependencies,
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
  return JSON.parse(store.value ?? "").sessions;
}
