import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import type { TextVariant, Tone } from "@/constants/theme";
import type { Player } from "@/lib/session/schema";

import { GenderBadge } from "./GenderBadge";

interface LabelStyle {
  variant?: TextVariant;
  tone?: Tone;
}

export function PlayerLabel({
  player,
  variant = "label",
  tone,
}: LabelStyle & { player: Player }): ReactElement {
  return (
    <Row gap="xs">
      <AppText variant={variant} tone={tone}>
        {player.label}
      </AppText>
      {player.gender && <GenderBadge gender={player.gender} />}
    </Row>
  );
}

/** One `PlayerLabel` for each player. The parent lays them out. */
export function PlayerLabels({
  players,
  ...labelStyle
}: LabelStyle & { players: Player[] }): ReactElement[] {
  return players.map((player) => <PlayerLabel key={player.id} player={player} {...labelStyle} />);
}
