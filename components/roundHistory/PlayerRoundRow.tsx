import compact from "lodash/compact";
import { memo, type ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip, type ChipProps } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { getParticipation, type Outcome } from "@/lib/session/participation";
import { filterPlayersById, listPlayersInDisplayOrder } from "@/lib/session/players";
import type { Player, Round } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

import { PlayerListLine } from "./PlayerListLine";

const OUTCOME_CHIPS: Record<Outcome, ChipProps> = {
  won: { label: "Won", tone: "success" },
  lost: { label: "Lost", tone: "error" },
  unscored: { label: "No result", tone: "warning" },
  rested: { label: "Rested", tone: "accent" },
  absent: { label: "Away", tone: "neutral" },
};

interface PlayerRoundRowProps {
  round: Round;
  isCurrent: boolean;
  playerId: string;
  /** All players of the session. */
  players: Player[];
  onRoundPress: (roundNumber: number) => void;
}

export const PlayerRoundRow = memo(function PlayerRoundRow({
  round,
  isCurrent,
  playerId,
  players,
  onRoundPress,
}: PlayerRoundRowProps): ReactElement {
  const { outcome, court, partnerIds, opponentIds } = getParticipation(round, playerId);
  const partners = filterPlayersById(players, partnerIds);
  const opponents = listPlayersInDisplayOrder(players, opponentIds);
  const accessibilityLabel = compact([
    `Round ${round.number}`,
    isCurrent && "current",
    court !== null && `court ${court}`,
    partners.length > 0 && `with ${formatAccessibleNames(partners)}`,
    opponents.length > 0 && `against ${formatAccessibleNames(opponents)}`,
    OUTCOME_CHIPS[outcome].label.toLowerCase(),
  ]).join(", ");

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onRoundPress(round.number)}>
      <Card isCompact>
        <Row isSpread>
          <Row>
            <AppText variant="label">{`Round ${round.number}`}</AppText>
            {court !== null && (
              <AppText variant="caption" tone="neutral">{`Court ${court}`}</AppText>
            )}
            {isCurrent && <Chip label="Current" tone="accent" />}
          </Row>
          <Chip {...OUTCOME_CHIPS[outcome]} />
        </Row>
        {court !== null && (
          <Row gap="lg">
            <PlayerListLine title="With" players={partners} />
            <PlayerListLine title="Against" players={opponents} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
});
