import compact from "lodash/compact";
import { memo, type ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { isFixedPair } from "@/lib/session/fixedPairs";
import { getParticipation } from "@/lib/session/participation";
import { listTeamPlayers } from "@/lib/session/players";
import type { Player, Round } from "@/lib/session/schema";
import { formatAccessibleNames } from "@/utils/format";

import { getOutcomeChip } from "./outcomeChip";
import { PlayerListLine } from "./PlayerListLine";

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
  const partners = listTeamPlayers(players, partnerIds);
  const opponents = listTeamPlayers(players, opponentIds);
  const outcomeChip = getOutcomeChip(outcome, isCurrent);
  const details = compact([
    court !== null && `Court ${court}`,
    round.swappedIds?.includes(playerId) && "Swapped",
    isFixedPair(round.fixedPairs, [playerId, ...partnerIds]) && "Fixed pair",
  ]);
  const accessibilityLabel = compact([
    `Round ${round.number}`,
    isCurrent && "current",
    details.join(", ").toLowerCase(),
    partners.length > 0 && `with ${formatAccessibleNames(partners)}`,
    opponents.length > 0 && `against ${formatAccessibleNames(opponents)}`,
    outcomeChip.label.toLowerCase(),
  ]).join(", ");

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onRoundPress(round.number)}>
      <Card isCompact>
        <Row isSpread>
          <Row>
            <AppText variant="label">{`Round ${round.number}`}</AppText>
            <AppText variant="caption" tone="neutral">
              {details.join(" · ")}
            </AppText>
            {isCurrent && <Chip label="Current" tone="accent" />}
          </Row>
          <Chip {...outcomeChip} />
        </Row>
        {court !== null && (
          <Row>
            <PlayerListLine title="With" players={partners} showsStatus={isCurrent} />
            <PlayerListLine title="Against" players={opponents} showsStatus={isCurrent} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
});
