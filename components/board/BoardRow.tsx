import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { findPlayerMatch } from "@/lib/session/rounds";
import type { Player, Round } from "@/lib/session/schema";

import { LOCATION_WIDTH, type BoardLayout } from "./boardLayout";

const ROW_GAP = 2;
const COURT_NUMBER_SCALE = 1.25;

interface BoardRowProps {
  round: Round;
  player: Player;
  /** The player's label, shortened to fit. */
  shortLabel: string;
  layout: BoardLayout;
}

export function BoardRow({ round, player, shortLabel, layout }: BoardRowProps): ReactElement {
  const { fontSize, rowHeight } = layout;
  const theme = useTheme();
  const hasLeft = player.status === "left";
  const court = hasLeft ? undefined : findPlayerMatch(round, player.id)?.court;
  const status = hasLeft ? "Left" : "Rest";
  const rowStyle = { minHeight: rowHeight - ROW_GAP, backgroundColor: theme.card };
  const locationStyle = {
    minWidth: fontSize * LOCATION_WIDTH,
    backgroundColor: court ? theme.accent : theme.border,
  };
  const courtStyle = { fontSize: fontSize * COURT_NUMBER_SCALE, color: theme.textOnAccent };

  return (
    <View
      accessible
      aria-label={`${player.label}: ${court ? `Court ${court}` : status}`}
      style={[styles.row, rowStyle]}
    >
      <AppText allowFontScaling={false} variant="small" style={[styles.label, { fontSize }]}>
        {shortLabel}
      </AppText>
      <View style={[styles.location, locationStyle]}>
        <AppText
          allowFontScaling={false}
          variant="label"
          tone={hasLeft ? "error" : "neutral"}
          style={court ? courtStyle : { fontSize }}
        >
          {court ?? status}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: ROW_GAP,
    paddingLeft: SPACING.sm,
    borderRadius: SPACING.sm,
    overflow: "hidden",
  },
  label: { flex: 1, textAlign: "left" },
  location: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
