import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { requestWriteRetry, setDamage } from "@/slices/storageSlice";

import { selectStorageMessage } from "./storageMessage";

/** Every screen and sheet renders this notice, so `StorageMonitor` announces it once. */
export function StorageNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectStorageMessage);
  const writeStatus = useAppSelector((state) => state.storage.writeStatus);
  return (
    <Notice isSilent tone="error" message={message}>
      {writeStatus === "failed" && (
        <Button variant="destructive" label="Retry" onPress={() => dispatch(requestWriteRetry())} />
      )}
      {writeStatus === "ok" && (
        <IconButton
          icon="close"
          accessibilityLabel="Dismiss"
          onPress={() => dispatch(setDamage(null))}
        />
      )}
    </Notice>
  );
}
