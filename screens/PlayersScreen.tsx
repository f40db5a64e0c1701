import type { ReactElement } from "react";

import { AddPlayerButton } from "@/components/players/AddPlayerButton";
import { PlayerRow } from "@/components/players/PlayerRow";
import { Sheet } from "@/components/sheets/Sheet";
import { useSession } from "@/hooks/redux";
import { filterActivePlayers } from "@/lib/session/players";
import type { ScreenProps } from "@/navigation/routes";
import { selectCounters } from "@/slices/selectors";
import { formatRosterSize } from "@/utils/format";

export function PlayersScreen({ route }: ScreenProps<"Players">): ReactElement | null {
  const session = useSession(route.params.sessionId);
  if (!session) {
    return null;
  }
  const { players } = selectCounters(session);
  return (
    <Sheet
      title="Players"
      subtitle={`Active: ${formatRosterSize(session.mode, filterActivePlayers(players))}`}
      action={<AddPlayerButton session={session} />}
      scrollToEndKey={players.length}
    >
      {players.map((player) => (
        <PlayerRow key={player.id} player={player} />
      ))}
    </Sheet>
  );
}
