import { Fragment, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { PlayerLabel } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Mode } from "@/lib/pairing/types";
import type { PlayerStats } from "@/lib/session/stats";

import { RestCreditNote } from "./RestCreditNote";
import { formatStatsDescription, getTableColumns, type StatColumn } from "./statColumns";

const PLAYER_COLUMN_WIDTH = 72;
/** The header repeats, so that no row of a long table is far from one. */
const ROWS_PER_HEADER = 14;

interface TableRowProps extends ViewProps {
  columns: StatColumn[];
  renderCell: (column: StatColumn) => ReactNode;
}

/** `children` fill the player column. */
function TableRow({ columns, renderCell, children, style, ...props }: TableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View {...props} style={[styles.row, style]}>
      <View style={{ width: PLAYER_COLUMN_WIDTH * fontScale }}>{children}</View>
      {columns.map((column) => (
        <View key={column.name} style={[styles.cell, { width: column.minWidth * fontScale }]}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

export function StatsTable({
  mode,
  players,
}: {
  mode: Mode;
  players: PlayerStats[];
}): ReactElement {
  const theme = useTheme();
  const columns = getTableColumns(mode);
  const legend = columns
    .map(({ abbreviation, name }) => `${abbreviation}:\u00a0${name.toLowerCase()}`)
    .join(" · ");
  const headerRow = (
    <TableRow
      aria-hidden
      columns={columns}
      renderCell={({ abbreviation }) => (
        <AppText variant="small" tone="accent">
          {abbreviation}
        </AppText>
      )}
      style={{ backgroundColor: theme.tones.accent.fill }}
    >
      <AppText variant="small" tone="accent">
        Player
      </AppText>
    </TableRow>
  );

  return (
    <Card isCompact>
      <AppText aria-hidden variant="caption" tone="neutral">
        {legend}
      </AppText>
      {/* Scrolls only when large text makes the columns wider than the card. */}
      <ScrollView
        horizontal
        bounces={false}
        style={styles.scrollView}
        contentContainerStyle={styles.table}
      >
        {players.map((player, rowIndex) => (
          <Fragment key={player.id}>
            {rowIndex % ROWS_PER_HEADER === 0 && headerRow}
            <TableRow
              accessible
              aria-label={formatStatsDescription(player, columns)}
              columns={columns}
              renderCell={({ formatValue }) => <AppText>{formatValue(player)}</AppText>}
              style={rowIndex % 2 === 1 && { backgroundColor: theme.tones.neutral.fill }}
            >
              <PlayerLabel player={player} />
              {player.status === "left" && (
                <AppText variant="small" tone="neutral">
                  Left
                </AppText>
              )}
            </TableRow>
          </Fragment>
        ))}
      </ScrollView>
      <RestCreditNote players={players} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.sm },
  table: { flexGrow: 1, flexDirection: "column" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
  },
  cell: { flexGrow: 1, alignItems: "flex-end" },
});
