import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface OptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** See `Touchable`. */
  isRepeatable?: boolean;
  /** Shown after `label`. */
  children?: ReactNode;
  role?: "radio" | "checkbox";
  /** Replaces the default, which fills a cell of `OptionGrid`. */
  style?: StyleProp<ViewStyle>;
}

export function Option({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  isRepeatable,
  children,
  role = "radio",
  style = styles.fill,
}: OptionProps): ReactElement {
  const theme = useTheme();
  const colors = isSelected
    ? { backgroundColor: theme.accent, borderColor: theme.text }
    : { backgroundColor: theme.card, borderColor: theme.outline };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.option, colors, style]}
    >
      <AppText variant="label" style={[styles.label, isSelected && { color: theme.textOnAccent }]}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  option: {
    flexDirection: "row",
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { textAlign: "center" },
});
