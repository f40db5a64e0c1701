import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { selectStorageProblem, type StorageProblem } from "@/slices/selectors";
import { setCorruptionNoticeVisible } from "@/slices/storageSlice";

const MESSAGES: Record<StorageProblem, string> = {
  failed:
    "Your latest changes are not saved. Keep Dinkwheel open and free up space on this phone; it tries again with your next change.",
  disabled: "Saving is off. Everything you do now is lost when Dinkwheel closes.",
  corrupt:
    "Your saved data was damaged, so Dinkwheel started fresh. A backup of it is kept on this phone.",
};

/** Every screen renders this notice, so `StorageAnnouncer` announces it once. */
export function StorageNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectStorageProblem);
  if (problem === null) {
    return null;
  }
  return (
    <PinnedHeader>
      <Notice isSilent tone="error" message={MESSAGES[problem]}>
        {problem === "corrupt" && (
          <IconButton
            icon="close"
            accessibilityLabel="Dismiss"
            onPress={() => dispatch(setCorruptionNoticeVisible(false))}
          />
        )}
      </Notice>
    </PinnedHeader>
  );
}

export function StorageAnnouncer(): null {
  const problem = useAppSelector(selectStorageProblem);
  useAnnouncement(problem && MESSAGES[problem]);
  return null;
}
