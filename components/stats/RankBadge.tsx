import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useTheme } from "@/hooks/useTheme";

const WIDTH = 20;

/** A trophy for a leader, and a dash for a player with no result. */
export function RankBadge({ rank }: { rank: number | null }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { width: WIDTH * useWindowDimensions().fontScale }]}>
      {rank === 1 ? (
        <Icon name="trophy" color={tones.success.text} />
      ) : (
        <AppText variant="small" tone="neutral">
          {rank ?? "–"}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center" },
});
