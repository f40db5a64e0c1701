import { useEffect } from "react";

import { useDevice } from "./useDevice";

/** Announces `message` on mount, and again whenever `message` or `repeatKey` changes. */
export function useAnnouncement(message: string | null, repeatKey?: string): void {
  const { announceMessage } = useDevice();
  useEffect(() => {
    if (message !== null) {
      announceMessage(message);
    }
  }, [announceMessage, message, repeatKey]);
}
