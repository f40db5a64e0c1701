import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/hooks/useTheme";
import type { SessionSetup } from "@/lib/session/setup";
import { formatUnknownGenderMessage } from "@/utils/nameMessages";

function formatNameCounts({ namedPlayers, playerCount }: SessionSetup): string {
  if (namedPlayers.length === 0) {
    return "Optional: choose who is playing";
  }
  const unnamedCount = playerCount - namedPlayers.length;
  return `${namedPlayers.length} named${unnamedCount > 0 ? `, ${unnamedCount} unnamed` : ""}`;
}

export function NamesRow({
  setup,
  onPress,
}: {
  setup: SessionSetup;
  onPress: () => void;
}): ReactElement {
  const { tones } = useTheme();
  const counts = formatNameCounts(setup);
  return (
    <>
      <Touchable aria-label={`Names, ${counts}`} onPress={onPress}>
        <Card style={styles.card}>
          <View style={styles.details}>
            <AppText variant="label">Names</AppText>
            <AppText variant="caption" tone="neutral">
              {counts}
            </AppText>
          </View>
          <Icon name="chevron-forward" color={tones.neutral.text} />
        </Card>
      </Touchable>
      {setup.mode === "mixed" && (
        <Notice tone="error" message={formatUnknownGenderMessage(setup.namedPlayers)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  details: { flex: 1, gap: 2 },
});
