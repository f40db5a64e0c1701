import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { SPACING } from "@/constants/theme";
import { getSidePlayers } from "@/lib/session/participation";
import type { Match, Player, Side } from "@/lib/session/schema";

import { TeamBox } from "./TeamBox";
import { VersusLabel } from "./VersusLabel";

interface CourtCardProps {
  match: Match;
  /** All players of the session. */
  players: Player[];
  /** Omit for a read-only match. */
  onWinnerChange?: (court: number, winner: Side | null) => void;
}

export const CourtCard = memo(function CourtCard({
  match,
  players,
  onWinnerChange,
}: CourtCardProps): ReactElement {
  function renderTeam(side: Side): ReactElement {
    const isWinner = match.winner === side;
    return (
      <TeamBox
        players={getSidePlayers(players, match, side)}
        court={match.court}
        isWinner={isWinner}
        onWinPress={onWinnerChange && (() => onWinnerChange(match.court, isWinner ? null : side))}
      />
    );
  }

  return (
    <Card isCompact style={styles.card}>
      <Row isSpread style={styles.title}>
        <AppText role="heading" variant="label">{`Court ${match.court}`}</AppText>
        {!onWinnerChange && match.winner === null && <Chip label="No result" tone="warning" />}
      </Row>
      <View style={styles.sides}>
        {renderTeam("A")}
        <VersusLabel />
        {renderTeam("B")}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm },
  sides: { flexDirection: "row" },
});
