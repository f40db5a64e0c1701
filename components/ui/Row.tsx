import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
}

/** A horizontal group that wraps, so that large text moves to a new line and is not clipped. */
export function Row({ gap = "sm", isSpread = false, style, ...props }: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.row, { gap: SPACING[gap] }, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", maxWidth: "100%" },
  spread: { justifyContent: "space-between" },
});
