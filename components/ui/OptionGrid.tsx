import chunk from "lodash/chunk";
import times from "lodash/times";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Option, type OptionProps } from "./Option";

interface OptionGridProps {
  accessibilityLabel: string;
  /** The number of columns at the default font size. Larger text gets fewer. */
  columnCount: number;
  options: OptionProps[];
}

export function OptionGrid({
  accessibilityLabel,
  columnCount,
  options,
}: OptionGridProps): ReactElement {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const scaledColumnCount = Math.max(2, Math.round(columnCount / fontScale));
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {chunk(options, scaledColumnCount).map((rowOptions) => (
        <View key={rowOptions[0].label} style={styles.row}>
          {times(scaledColumnCount, (columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {rowOptions[columnIndex] && <Option {...rowOptions[columnIndex]} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1, flexDirection: "row" },
});
