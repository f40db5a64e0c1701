import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { findPlayer } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import type { RootNavigation, RoundHistoryRoute } from "@/navigation/routes";
import { selectStats } from "@/slices/selectors";

import { PlayerFilterBar } from "./PlayerFilterBar";
import { PlayerRoundList } from "./PlayerRoundList";
import { RoundList } from "./RoundList";

const EMPTY_TEXT_BY_STATUS = {
  active: { title: "No rounds yet", message: "Each round appears here once it is generated." },
  completed: {
    title: "No rounds were played",
    message: "This session ended before its first round.",
  },
};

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
    playerId === undefined ? undefined : findPlayer(selectStats(session).players, playerId);
  const openRound = useCallback(
    (roundNumber: number) => navigation.navigate("RoundDetail", { sessionId, roundNumber }),
    [navigation, sessionId],
  );

  if (session.rounds.length === 0) {
    return <EmptyState icon="list" {...EMPTY_TEXT_BY_STATUS[session.status]} />;
  }
  return (
    <>
      <PinnedHeader>
        <PlayerFilterBar
          player={player}
          onChoose={() =>
            navigation.navigate("PlayerFilter", {
              sessionId,
              playerId,
              returnRouteName: route.name,
            })
          }
          onClear={() => navigation.setParams({ playerId: undefined })}
        />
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
