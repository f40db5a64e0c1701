import chunk from "lodash/chunk";
import times from "lodash/times";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface GridProps {
  columnCount: number;
  gap: number;
  children: ReactElement[];
}

/** Equal columns, filled row by row. A child with `flex: 1` fills its cell. */
export function Grid({ columnCount, gap, children }: GridProps): ReactElement {
  return (
    <View style={{ gap }}>
      {chunk(children, columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {times(columnCount, (columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1, flexDirection: "row" },
});
