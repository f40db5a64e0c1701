import type { ReactElement } from "react";

import { PlayerLabels } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import type { Player } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

/** A short title followed by player labels. Renders nothing for an empty list. */
export function PlayerListLine({
  title,
  players,
}: {
  title: string;
  players: Player[];
}): ReactElement | null {
  if (players.length === 0) {
    return null;
  }
  return (
    <Row accessible aria-label={`${title}: ${formatAccessibleNames(players)}`}>
      <AppText variant="small" tone="neutral">
        {title}
      </AppText>
      <PlayerLabels players={players} />
    </Row>
  );
}
