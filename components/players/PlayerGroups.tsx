import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { createRestQueues } from "@/lib/pairing/courts";
import type { Mode } from "@/lib/pairing/types";
import type { Player } from "@/lib/session/schema";
import { formatLabels, formatPlayerCount } from "@/utils/format";

import { PlayerLabels } from "./PlayerLabel";

/** One card of player labels, or one for each gender in Mixed Doubles. */
export function PlayerGroups({ mode, players }: { mode: Mode; players: Player[] }): ReactElement[] {
  return createRestQueues(mode, players)
    .filter((group) => group.players.length > 0)
    .map((group) => {
      const title = formatPlayerCount(group.players.length, group.gender);
      return (
        <Card key={group.gender} accessible aria-label={`${title}: ${formatLabels(group.players)}`}>
          {group.gender && (
            <AppText variant="small" tone="neutral">
              {title}
            </AppText>
          )}
          <Row gap="md">
            <PlayerLabels players={group.players} variant="player" />
          </Row>
        </Card>
      );
    });
}
