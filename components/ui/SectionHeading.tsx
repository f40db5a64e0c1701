import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";

export function SectionHeading({ title }: { title: string }): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.heading}>
      <View style={[styles.bar, { backgroundColor: theme.accent }]} />
      <AppText role="heading" variant="label">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  bar: { width: 4, height: 16, borderRadius: 2 },
});
