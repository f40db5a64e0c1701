import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";
import type { Player } from "@/lib/session/schema";

import { PlayerLabel, type PlayerLabelOptions } from "./PlayerLabel";

interface TeamLabelProps extends PlayerLabelOptions {
  /** One or two players. */
  players: Player[];
  isFixedPair: boolean;
}

/** The names share a line when they fit. A link icon joins a fixed pair, and "&" any other. */
export function TeamLabel({
  players: [first, second],
  isFixedPair,
  ...options
}: TeamLabelProps): ReactElement {
  const { tones } = useTheme();
  const separator = isFixedPair ? (
    <View accessible role="img" aria-label="fixed pair">
      <Icon name="link" color={tones.accent.text} size={20} />
    </View>
  ) : (
    <AppText tone="neutral" style={styles.separator}>
      &amp;
    </AppText>
  );
  return (
    <View style={styles.team}>
      <View style={styles.firstPlayer}>
        <PlayerLabel player={first} {...options} />
        {second && separator}
      </View>
      {second && <PlayerLabel player={second} {...options} />}
    </View>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  firstPlayer: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  separator: { flexShrink: 0 },
});
