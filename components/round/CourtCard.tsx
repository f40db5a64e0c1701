import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { StackedButton } from "@/components/ui/StackedButton";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Match, Player, PlayerIdPair, Side } from "@/lib/session/schema";
import { listTeams } from "@/lib/session/teams";

import { TeamBox } from "./TeamBox";

interface CourtCardProps {
  match: Match;
  /** All players of the session. */
  players: Player[];
  fixedPairs?: PlayerIdPair[];
  /** Omit for a read-only match. */
  onWinnerChange?: (court: number, winner: Side | null) => void;
  /** Set only for the current round. */
  onSwapPress?: (court: number) => void;
}

export const CourtCard = memo(function CourtCard({
  match,
  players,
  fixedPairs,
  onWinnerChange,
  onSwapPress,
}: CourtCardProps): ReactElement {
  const theme = useTheme();
  const { court, winner } = match;
  return (
    <Card style={styles.card}>
      <View style={styles.courtColumn}>
        <View
          accessible
          role="heading"
          aria-label={`Court ${court}`}
          style={[styles.court, { backgroundColor: theme.tones.accent.fill }]}
        >
          <AppText variant="small" tone="accent">
            Court
          </AppText>
          <AppText variant="title" style={styles.courtNumber}>
            {court}
          </AppText>
        </View>
        {onSwapPress && (
          <StackedButton
            icon="swap-horizontal"
            label="Swap"
            accessibilityLabel={`Swap a player from court ${court}`}
            disabled={winner !== null}
            onPress={() => onSwapPress(court)}
          />
        )}
      </View>
      <View style={styles.teams}>
        {listTeams(match, players, fixedPairs).map((team) => (
          <TeamBox
            key={team.side}
            team={team}
            court={court}
            showsStatus={onSwapPress !== undefined}
            onWinPress={
              onWinnerChange && (() => onWinnerChange(court, team.isWinner ? null : team.side))
            }
          />
        ))}
        {!onWinnerChange && winner === null && (
          <AppText variant="small" tone="warning" style={styles.noResult}>
            No result
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: "row", gap: 3, padding: 3, borderRadius: RADIUS.md },
  courtColumn: { minWidth: MIN_TOUCH_SIZE + 4 },
  court: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADIUS.sm,
  },
  courtNumber: { fontSize: 26, lineHeight: 28 },
  teams: { flex: 1, gap: 2 },
  noResult: { textAlign: "center" },
});
