import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";

export function EmptyHistory(): ReactElement {
  return (
    <EmptyState
      icon="time-outline"
      title="No saved sessions yet"
      message="Save a session when it ends to keep its rounds and stats."
    />
  );
}
