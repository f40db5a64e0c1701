import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { isNewPartnerCycle } from "@/lib/session/counters";
import { getRosterChanges } from "@/lib/session/rosterChanges";
import type { Round, Session } from "@/lib/session/schema";
import { selectCounters } from "@/slices/selectors";

import { PlayerListLine } from "./PlayerListLine";

/** What changed between `round` and the round before it. */
export function RoundChanges({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement | null {
  const theme = useTheme();
  const counters = selectCounters(session);
  const { joined, rejoined, left } = getRosterChanges(session, counters, round);
  const hasNewCycle = isNewPartnerCycle(counters, round.number);
  if (joined.length + rejoined.length + left.length === 0 && !hasNewCycle) {
    return null;
  }
  return (
    <Row gap="lg" style={[styles.changes, { borderColor: theme.outline }]}>
      <PlayerListLine title="Joined" players={joined} />
      <PlayerListLine title="Rejoined" players={rejoined} />
      <PlayerListLine title="Left" players={left} />
      {hasNewCycle && <Chip label="New partner cycle" tone="accent" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  changes: {
    justifyContent: "center",
    marginTop: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderStyle: "dashed",
  },
});
