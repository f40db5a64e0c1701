import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import type { StatColumn } from "./statColumns";

/** Fits a rank, an automatic label and a gender badge, at the default font size. */
export const PLAYER_COLUMN_WIDTH = 88;

interface StatsRowProps {
  columns: StatColumn[];
  renderCell: (column: StatColumn) => ReactNode;
  /** Puts the player column on a line of its own, above the figures. */
  isStacked: boolean;
  backgroundColor?: string;
  /** The content of the player column. */
  children: ReactNode;
}

export function StatsRow({
  columns,
  renderCell,
  isStacked,
  backgroundColor,
  children,
}: StatsRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const inlineStyle = { flexGrow: columns.length, width: PLAYER_COLUMN_WIDTH * fontScale };
  return (
    <View style={[styles.row, isStacked && styles.stackedRow, { backgroundColor }]}>
      <View style={[styles.player, isStacked ? styles.stackedPlayer : inlineStyle]}>
        {children}
      </View>
      {columns.map((column) => (
        <View key={column.name} style={[styles.cell, { width: column.minWidth * fontScale }]}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  stackedRow: { flexWrap: "wrap" },
  player: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  stackedPlayer: { width: "100%" },
  cell: { flexGrow: 1, alignItems: "flex-end" },
});
