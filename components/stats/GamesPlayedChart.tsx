import groupBy from "lodash/groupBy";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PlayerLabel } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { HorizontalBar } from "@/components/ui/HorizontalBar";
import { SPACING } from "@/constants/theme";
import type { PlayerCounters } from "@/lib/session/counters";
import { hasName } from "@/lib/session/players";
import { formatCount, formatLabels } from "@/utils/format";

const LABEL_WIDTH = 72;
const NAME_WIDTH = "48%";
const VALUE_WIDTH = 36;

function formatChartDescription(players: PlayerCounters[]): string {
  const groups = Object.values(groupBy(players, "played")).reverse();
  const sentences = groups.map(
    (group) => `${formatCount(group[0].played, "game")}: ${formatLabels(group)}.`,
  );
  return ["Bar chart of games played.", ...sentences].join(" ");
}

export function GamesPlayedChart({ players }: { players: PlayerCounters[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxPlayed = Math.max(...players.map((player) => player.played));
  const labelWidth = players.some(hasName) ? NAME_WIDTH : LABEL_WIDTH * fontScale;
  return (
    <Card accessible role="img" aria-label={formatChartDescription(players)}>
      {players.map((player) => (
        <View key={player.id} style={styles.row}>
          <View style={[styles.label, { width: labelWidth }]}>
            <PlayerLabel player={player} />
          </View>
          <View style={styles.bar}>
            <HorizontalBar value={player.played} maxValue={maxPlayed} height={12} />
          </View>
          <AppText variant="label" style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
            {player.played}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { paddingRight: SPACING.xs },
  bar: { flex: 1 },
  value: { textAlign: "right" },
});
