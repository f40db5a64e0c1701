import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, type Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconBox } from "./IconBox";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, tone }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBox icon={icon} size={64} tone={tone} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="neutral" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm, textAlign: "center" },
  message: { textAlign: "center" },
});
