import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PlayerLabel } from "@/components/players/PlayerLabel";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { Player } from "@/lib/session/schema";
import { formatNameAndStatus } from "@/utils/format";

interface PlayerFilterBarProps {
  /** `undefined` while all players are shown. */
  player: Player | undefined;
  onChoose: () => void;
  onClear: () => void;
}

export function PlayerFilterBar({ player, onChoose, onClear }: PlayerFilterBarProps): ReactElement {
  if (!player) {
    return (
      <Button
        variant="secondary"
        icon="funnel-outline"
        label="Filter by player"
        onPress={onChoose}
      />
    );
  }
  return (
    <Row>
      <View accessible role="heading" aria-label={formatNameAndStatus(player)} style={styles.name}>
        <PlayerLabel showsStatus player={player} variant="player" />
      </View>
      <IconButton icon="funnel-outline" accessibilityLabel="Change player" onPress={onChoose} />
      <IconButton icon="close" accessibilityLabel="All players" onPress={onClear} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
