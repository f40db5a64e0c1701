import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorLayout } from "@/components/ui/ErrorLayout";
import { useDevice } from "@/hooks/useDevice";
import type { LoadFailure } from "@/services/launch";

const MESSAGES: Record<LoadFailure, string> = {
  readFailed: "This phone's storage could not be read. Your saved sessions have not been changed.",
  restartRequired:
    "Restart Dinkwheel: close it completely, then open it again. Your saved sessions have not been changed.",
  internalError:
    "Dinkwheel ran into a fault of its own. Your saved sessions have not been changed. Check for an update.",
  backupFailed:
    "The saved data is damaged and could not be backed up, so it has not been changed. Free up space on this phone and retry.",
  newerVersion: "They were saved by a newer version of Dinkwheel. Update the app to open them.",
  eraseFailed: "The saved data could not be erased. Restart this phone and try again.",
};

interface LoadFailureScreenProps {
  failure: LoadFailure;
  onRetry: () => void;
  onContinue: () => void;
  onErase: () => void;
}

export function LoadFailureScreen({
  failure,
  onRetry,
  onContinue,
  onErase,
}: LoadFailureScreenProps): ReactElement {
  const { showDialog } = useDevice();

  async function confirmErase(): Promise<void> {
    const isConfirmed = await showDialog({
      title: "Erase all sessions?",
      message: "Every saved session, and any session in progress, will be deleted for good.",
      actions: [{ label: "Erase", value: true, isDestructive: true }],
    });
    if (isConfirmed) {
      onErase();
    }
  }

  return (
    <ErrorLayout title="Your sessions could not be opened" message={MESSAGES[failure]}>
      {failure !== "restartRequired" && <Button icon="refresh" label="Retry" onPress={onRetry} />}
      <Button variant="secondary" label="Continue without saving" onPress={onContinue} />
      <Button variant="destructive" label="Erase and start fresh" onPress={confirmErase} />
    </ErrorLayout>
  );
}
