import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Gender } from "@/lib/pairing/types";
import { getPlayerNoun } from "@/utils/format";

const BADGES = {
  M: { icon: "male", tone: "man" },
  F: { icon: "female", tone: "woman" },
} as const;

export function GenderBadge({ gender }: { gender: Gender }): ReactElement {
  const { icon, tone } = BADGES[gender];
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={getPlayerNoun(gender)}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={text} size={11} />
      <AppText variant="small" tone={tone}>
        {gender}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
