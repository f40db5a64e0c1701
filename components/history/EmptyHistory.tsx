import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAppSelector } from "@/hooks/useAppSelector";
import { selectIsSavingDisabled } from "@/slices/selectors";

export function EmptyHistory(): ReactElement {
  return useAppSelector(selectIsSavingDisabled) ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title="History is unavailable"
      message="Your saved sessions could not be opened. Close Dinkwheel and open it again to retry."
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title="No saved sessions yet"
      message="Save a session when it ends to keep its rounds and stats."
    />
  );
}
