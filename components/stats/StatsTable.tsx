import sumBy from "lodash/sumBy";
import { Fragment, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { PlayerLabel } from "@/components/players/PlayerLabel";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { useIsTablet } from "@/hooks/useIsTablet";
import { useTheme } from "@/hooks/useTheme";
import type { Mode } from "@/lib/pairing/types";
import { hasName } from "@/lib/session/players";
import type { PlayerStats } from "@/lib/session/stats";

import { RankBadge } from "./RankBadge";
import { RestCreditNote } from "./RestCreditNote";
import { formatStatsDescription, getTableColumns } from "./statColumns";
import { PLAYER_COLUMN_WIDTH, StatsRow } from "./StatsRow";

/** The header repeats, so that no row of a long table is far from one. */
const ROWS_PER_HEADER = 10;

interface StatsTableProps {
  mode: Mode;
  /** In rank order. */
  players: PlayerStats[];
  onPlayerPress: (playerId: string) => void;
}

export function StatsTable({ mode, players, onPlayerPress }: StatsTableProps): ReactElement {
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isStacked = !useIsTablet() && players.some(hasName);
  const isRanked = players.some((player) => player.rank !== null);
  const columns = getTableColumns(mode);
  const columnsWidth = sumBy(columns, "minWidth") + (isStacked ? 0 : PLAYER_COLUMN_WIDTH);
  const legend = columns
    .map(({ abbreviation, name }) => `${abbreviation}:\u00a0${name.toLowerCase()}`)
    .join(" · ");
  const renderHeaderCell = (title: string): ReactElement => (
    <AppText aria-hidden variant="small" tone="accent">
      {title}
    </AppText>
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
        contentContainerStyle={[styles.table, { width: columnsWidth * fontScale + 2 * SPACING.sm }]}
      >
        {players.map((player, rowIndex) => {
          const stripeColor = rowIndex % 2 === 1 ? tones.neutral.fill : undefined;
          return (
            <Fragment key={player.id}>
              {rowIndex % ROWS_PER_HEADER === 0 && (
                <StatsRow
                  columns={columns}
                  isStacked={isStacked}
                  backgroundColor={tones.accent.fill}
                  renderCell={({ abbreviation }) => renderHeaderCell(abbreviation)}
                >
                  {!isStacked && renderHeaderCell("Player")}
                </StatsRow>
              )}
              <Touchable
                aria-label={formatStatsDescription(player, columns)}
                accessibilityHint="Opens this player's rounds"
                onPress={() => onPlayerPress(player.id)}
              >
                <StatsRow
                  columns={columns}
                  isStacked={isStacked}
                  backgroundColor={player.rank === 1 ? tones.success.fill : stripeColor}
                  renderCell={({ formatValue }) => <AppText>{formatValue(player)}</AppText>}
                >
                  {isRanked && <RankBadge rank={player.rank} />}
                  <PlayerLabel showsStatus player={player} />
                </StatsRow>
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
      <RestCreditNote players={players} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.sm },
  table: { flexGrow: 1, flexDirection: "column", gap: 2 },
});
