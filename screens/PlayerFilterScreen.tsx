import type { ReactElement } from "react";

import { createPlayerOption } from "@/components/players/playerOption";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { useSession } from "@/hooks/useSession";
import { sortByLabel } from "@/lib/names/names";
import { hasName } from "@/lib/session/players";
import type { ScreenProps } from "@/navigation/routes";

export function PlayerFilterScreen({
  navigation,
  route,
}: ScreenProps<"PlayerFilter">): ReactElement | null {
  const { sessionId, playerId, returnRouteName } = route.params;
  const session = useSession(sessionId);
  if (!session) {
    return null;
  }
  const options = sortByLabel(session.players).map((player) =>
    createPlayerOption(player, player.id === playerId, () =>
      navigation.popTo(returnRouteName, { sessionId, playerId: player.id }),
    ),
  );

  return (
    <OptionSheet
      title="Choose a player"
      subtitle="See their court, partner and result in every round."
      columnCount={session.players.some(hasName) ? 2 : 3}
      options={options}
    />
  );
}
