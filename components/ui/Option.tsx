import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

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
}

/** One of a set of mutually exclusive choices. Fills a cell of `OptionGrid`. */
export function Option({
  label,
  isSelected,
  onPress,
  accessibilityLabel = label,
  isRepeatable,
  children,
}: OptionProps): ReactElement {
  const theme = useTheme();
  const colors = isSelected
    ? { backgroundColor: theme.accent, borderColor: theme.text, borderWidth: 2 }
    : { backgroundColor: theme.card, borderColor: theme.outline, borderWidth: 1 };
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.option, colors]}
    >
      <AppText variant="label" style={[styles.label, isSelected && { color: theme.textOnAccent }]}>
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { textAlign: "center" },
});
