import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import type { PlayerCounters } from "@/lib/session/counters";
import { setPlayerStatus } from "@/slices/sessionSlice";
import { formatRestCount } from "@/utils/format";

import { PlayerLabel } from "./PlayerLabel";
import { PlayerStatusChip } from "./PlayerStatusChip";

export function PlayerRow({ player }: { player: PlayerCounters }): ReactElement {
  const dispatch = useAppDispatch();
  const isActive = player.status === "active";
  return (
    <Card isCompact style={[styles.row, !isActive && styles.dimmed]}>
      <View style={styles.details}>
        <Row>
          <PlayerLabel player={player} variant="player" tone={isActive ? undefined : "neutral"} />
          <PlayerStatusChip status={player.status} />
        </Row>
        <AppText variant="caption" tone="neutral">
          {`Played ${player.played} · Rested ${formatRestCount(player)}`}
        </AppText>
      </View>
      <Button
        variant="secondary"
        label={isActive ? "Mark left" : "Rejoin"}
        accessibilityLabel={isActive ? `Mark ${player.label} left` : `Rejoin ${player.label}`}
        onPress={() =>
          dispatch(setPlayerStatus({ id: player.id, status: isActive ? "left" : "active" }))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // Removes the card surface. Reduced opacity would lower the text contrast.
  dimmed: { backgroundColor: "transparent", boxShadow: [] },
  details: { flex: 1, gap: SPACING.xs },
});
