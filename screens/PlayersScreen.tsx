import type { ReactElement } from "react";

import { AddPlayerButton } from "@/components/players/AddPlayerButton";
import { PlayerRow } from "@/components/players/PlayerRow";
import { Sheet } from "@/components/sheets/Sheet";
import { useSession } from "@/hooks/useSession";
import { getCourtUsage } from "@/lib/session/courtUsage";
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
      subtitle={`Active: ${formatRosterSize(getCourtUsage(session).queues)}`}
      action={<AddPlayerButton session={session} />}
      scrollToEndKey={players.length}
    >
      {players.map((player) => (
        <PlayerRow key={player.id} player={player} />
      ))}
    </Sheet>
  );
}
