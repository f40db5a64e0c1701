import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { Row } from "@/components/ui/Row";
import type { Session } from "@/lib/session/schema";
import type { RootNavigation, RoundHistoryRoute } from "@/navigation/routes";
import { selectStats } from "@/slices/selectors";

import { PlayerRoundList } from "./PlayerRoundList";
import { RoundList } from "./RoundList";

interface RoundHistoryProps {
  session: Session;
  /** The host route. Its `playerId` parameter holds the player filter. */
  route: RoundHistoryRoute;
}

export function RoundHistory({ session, route }: RoundHistoryProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const sessionId = session.id;
  const { playerId } = route.params;
  const player =
    playerId === undefined
      ? undefined
      : selectStats(session).players.find(({ id }) => id === playerId);
  const openRound = useCallback(
    (roundNumber: number) => navigation.navigate("RoundDetail", { sessionId, roundNumber }),
    [navigation, sessionId],
  );

  if (session.rounds.length === 0) {
    return (
      <EmptyState
        icon="list"
        title="No rounds yet"
        message="Each round appears here once it is generated."
      />
    );
  }
  return (
    <>
      <PinnedHeader>
        <Row>
          <Button
            variant="secondary"
            icon="funnel-outline"
            label={player ? "Change player" : "Filter by player"}
            style={styles.filterButton}
            onPress={() =>
              navigation.navigate("PlayerFilter", {
                sessionId,
                playerId,
                returnRouteName: route.name,
              })
            }
          />
          {player && (
            <Button
              variant="secondary"
              icon="close"
              label="All players"
              style={styles.filterButton}
              onPress={() => navigation.setParams({ playerId: undefined })}
            />
          )}
        </Row>
      </PinnedHeader>
      {player ? (
        <PlayerRoundList
          key={player.id}
          session={session}
          player={player}
          onRoundPress={openRound}
        />
      ) : (
        <RoundList session={session} onRoundPress={openRound} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filterButton: { flexGrow: 1 },
});
