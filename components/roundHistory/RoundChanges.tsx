import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { isNewPartnerCycle } from "@/lib/session/counters";
import { filterChangesByPlayer, getChangesAfterRound } from "@/lib/session/roundChanges";
import { findRound } from "@/lib/session/rounds";
import type { Session } from "@/lib/session/schema";
import { selectCounters } from "@/slices/selectors";
import { formatChangeLines } from "@/utils/changeMessages";

interface RoundChangesProps {
  session: Session;
  /** The round after which the changes happened. 0 renders nothing. */
  roundNumber: number;
  /** Omits the changes to other players. */
  playerId?: string;
}

export function RoundChanges({
  session,
  roundNumber,
  playerId,
}: RoundChangesProps): ReactElement | null {
  const theme = useTheme();
  const round = findRound(session, roundNumber);
  if (!round) {
    return null;
  }
  const allChanges = getChangesAfterRound(session, round);
  const changes = playerId ? filterChangesByPlayer(allChanges, playerId) : allChanges;
  const lines = formatChangeLines(changes, session.players, roundNumber);
  if (isNewPartnerCycle(selectCounters(session), roundNumber + 1)) {
    lines.push("New partner cycle");
  }
  if (lines.length === 0) {
    return null;
  }
  return (
    <View style={[styles.changes, { borderColor: theme.outline }]}>
      {lines.map((line) => (
        <AppText key={line} variant="caption" tone="neutral" style={styles.line}>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: {
    gap: SPACING.xs,
    marginTop: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  line: { fontWeight: "700", textAlign: "center" },
});
