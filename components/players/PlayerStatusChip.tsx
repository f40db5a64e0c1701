import type { ReactElement } from "react";

import { Chip } from "@/components/ui/Chip";
import type { Player } from "@/lib/session/schema";

export function PlayerStatusChip({ status }: Pick<Player, "status">): ReactElement {
  return status === "active" ? (
    <Chip label="Active" tone="success" />
  ) : (
    <Chip label="Left" tone="neutral" />
  );
}
