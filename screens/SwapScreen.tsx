import { useState, type ReactElement } from "react";

import { createPlayerOption } from "@/components/players/playerOption";
import { SwapCandidates } from "@/components/round/SwapCandidates";
import { Sheet } from "@/components/sheets/Sheet";
import { OptionGrid } from "@/components/ui/OptionGrid";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { findPlayer, listTeamPlayers } from "@/lib/session/players";
import type { ScreenProps } from "@/navigation/routes";
import { selectActiveSession, selectCurrentRound } from "@/slices/selectors";
import { swapPlayers } from "@/slices/sessionThunks";

export function SwapScreen({ navigation, route }: ScreenProps<"Swap">): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const [selectedId, setSelectedId] = useState<string>();
  const round = useAppSelector(selectCurrentRound);
  const match = round?.matches.find(({ court }) => court === route.params.court);
  if (!session || !round || !match) {
    return null;
  }
  const players = [match.sideA, match.sideB].flatMap((ids) =>
    listTeamPlayers(session.players, ids),
  );
  const selectedPlayer =
    findPlayer(players, selectedId) ?? players.find(({ status }) => status === "left");
  const options = players.map((player) =>
    createPlayerOption(player, player === selectedPlayer, () => setSelectedId(player.id)),
  );

  return (
    <Sheet
      title={`Swap on court ${match.court}`}
      subtitle="Choose a player, then who takes their place."
    >
      <OptionGrid accessibilityLabel="Player to replace" columnCount={2} options={options} />
      {selectedPlayer && (
        <SwapCandidates
          session={session}
          round={round}
          player={selectedPlayer}
          onSelect={(otherId) => {
            dispatch(swapPlayers(selectedPlayer.id, otherId));
            navigation.goBack();
          }}
        />
      )}
    </Sheet>
  );
}
