import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { ListSeparator } from "@/components/ui/ListSeparator";
import { SPACING } from "@/constants/theme";
import { useContentStyle } from "@/hooks/useContentStyle";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Session } from "@/lib/session/schema";
import type { PlayerStats } from "@/lib/session/stats";

import { PlayerRoundRow } from "./PlayerRoundRow";
import { PlayerTotals } from "./PlayerTotals";
import { RoundChanges } from "./RoundChanges";

interface PlayerRoundListProps {
  session: Session;
  player: PlayerStats;
  onRoundPress: (roundNumber: number) => void;
}

export function PlayerRoundList({
  session,
  player,
  onRoundPress,
}: PlayerRoundListProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      data={[...session.rounds].reverse()}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<PlayerTotals player={player} />}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: round }) => (
        <>
          <RoundChanges session={session} roundNumber={round.number} playerId={player.id} />
          <ListSeparator />
          <PlayerRoundRow
            round={round}
            isCurrent={round === findCurrentRound(session)}
            playerId={player.id}
            players={session.players}
            onRoundPress={onRoundPress}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
});
