import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Player } from "@/lib/session/schema";

import { PlayerLabel, type PlayerLabelOptions } from "./PlayerLabel";

/** One outlined label for each player, so that names with spaces stay apart. Goes in a `Row`. */
export function PlayerChips({
  players,
  ...options
}: PlayerLabelOptions & { players: Player[] }): ReactElement[] {
  const theme = useTheme();
  return players.map((player) => (
    <View
      key={player.id}
      style={[styles.chip, { backgroundColor: theme.card, borderColor: theme.outline }]}
    >
      <PlayerLabel player={player} {...options} />
    </View>
  ));
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
