import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";

export interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({ label, tone }: ChipProps): ReactElement {
  const { fill } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <AppText variant="small" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
