import type { ReactElement } from "react";

import { AddPlayerButton } from "@/components/players/AddPlayerButton";
import { PlayerRow } from "@/components/players/PlayerRow";
import { Sheet } from "@/components/sheets/Sheet";
import { useAppSelector } from "@/hooks/useAppSelector";
import { sortByLabel } from "@/lib/names/names";
import { filterActivePlayers, hasName } from "@/lib/session/players";
import type { ScreenProps } from "@/navigation/routes";
import { selectActiveSession, selectCounters } from "@/slices/selectors";
import { formatRosterSize } from "@/utils/format";

export function PlayersScreen({ navigation }: ScreenProps<"Players">): ReactElement | null {
  const session = useAppSelector(selectActiveSession);
  if (!session) {
    return null;
  }
  const players = sortByLabel(selectCounters(session).players);
  return (
    <Sheet
      title="Players"
      subtitle={`Active: ${formatRosterSize(session.mode, filterActivePlayers(players))}`}
      action={<AddPlayerButton session={session} />}
      // Only a list of numbered players has its newest player at the end.
      scrollToEndKey={players.some(hasName) ? undefined : players.length}
    >
      {players.map((player) => (
        <PlayerRow
          key={player.id}
          session={session}
          player={player}
          onPress={() => navigation.navigate("PlayerSettings", { playerId: player.id })}
        />
      ))}
    </Sheet>
  );
}
