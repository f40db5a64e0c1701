import { act } from "@testing-library/react-native";

import type { DialogRequest, ShowDialog } from "@/services/dialog";

/** Stands in for the native dialog. */
export class FakeDialog {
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
