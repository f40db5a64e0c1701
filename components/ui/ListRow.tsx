import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Notice } from "./Notice";

interface ListRowProps {
  /** Shown below the row. */
  errorMessage: string | null;
  children: ReactNode;
}

export function ListRow({ errorMessage, children }: ListRowProps): ReactElement {
  return (
    <View style={[styles.row, { borderColor: useTheme().outline }]}>
      <View style={styles.content}>{children}</View>
      <Notice tone="error" message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
