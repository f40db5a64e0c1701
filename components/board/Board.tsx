import chunk from "lodash/chunk";
import { useState, type ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { sortByLabel } from "@/lib/names/names";
import { shortenLabels } from "@/lib/names/shortLabels";
import { listRoundPlayerIds } from "@/lib/session/rounds";
import type { Round, Session } from "@/lib/session/schema";

import { COLUMN_GAP, getBoardLayout } from "./boardLayout";
import { BoardRow } from "./BoardRow";

/** Every player from A to Z, column by column, with their court. It has no controls. */
export function Board({ session, round }: { session: Session; round: Round }): ReactElement {
  const dimensions = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xs;
  const [measuredArea, setMeasuredArea] = useState<LayoutRectangle>();
  const { width, height } = measuredArea ?? dimensions;

  const roundPlayerIds = listRoundPlayerIds(round);
  const players = sortByLabel(session.players).filter(
    ({ id, status }) => status === "active" || roundPlayerIds.includes(id),
  );
  const labels = players.map((player) => player.label);
  const layout = getBoardLayout(labels, {
    width: width - 2 * SPACING.sm,
    height: height - paddingBottom,
    fontScale: dimensions.fontScale,
  });
  const shortLabels = shortenLabels(labels, layout.labelWidth);
  const rows = players.map((player, index) => (
    <BoardRow
      key={player.id}
      round={round}
      player={player}
      shortLabel={shortLabels[index]}
      layout={layout}
    />
  ));

  return (
    <ScrollView
      contentContainerStyle={[styles.columns, { paddingBottom }]}
      onLayout={(event) => setMeasuredArea(event.nativeEvent.layout)}
    >
      {chunk(rows, Math.ceil(rows.length / layout.columnCount)).map((columnRows, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {columnRows}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: COLUMN_GAP, paddingHorizontal: SPACING.sm },
  column: { flex: 1 },
});
