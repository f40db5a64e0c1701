import type { ReactElement } from "react";

import { PlayerChips } from "@/components/players/PlayerChips";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import type { Player } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

interface PlayerListLineProps {
  title: string;
  players: Player[];
  /** See `PlayerLabel`. */
  showsStatus: boolean;
}

/** A short title followed by player labels. Renders nothing for an empty list. */
export function PlayerListLine({
  title,
  players,
  showsStatus,
}: PlayerListLineProps): ReactElement | null {
  if (players.length === 0) {
    return null;
  }
  return (
    <Row
      accessible
      aria-label={`${title}: ${formatAccessibleNames(players, showsStatus)}`}
      gap="xs"
    >
      <AppText variant="small" tone="neutral">
        {title}
      </AppText>
      <PlayerChips players={players} showsStatus={showsStatus} />
    </Row>
  );
}
