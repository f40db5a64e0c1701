import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface CardProps extends ViewProps {
  /** Tighter padding and gaps, for cards that repeat down a list. */
  isCompact?: boolean;
}

export function Card({ isCompact = false, style, ...props }: CardProps): ReactElement {
  const theme = useTheme();
  const colors = {
    backgroundColor: theme.card,
    borderColor: theme.border,
    boxShadow: theme.shadow,
  };
  return <View {...props} style={[styles.card, isCompact && styles.compact, colors, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
  compact: { gap: SPACING.sm, padding: SPACING.md },
});
