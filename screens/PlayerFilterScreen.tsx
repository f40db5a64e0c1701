import type { ReactElement } from "react";

import { GenderBadge } from "@/components/players/GenderBadge";
import { PlayerStatusChip } from "@/components/players/PlayerStatusChip";
import { Sheet } from "@/components/sheets/Sheet";
import { OptionGrid } from "@/components/ui/OptionGrid";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/routes";
import { formatNameAndStatus } from "@/utils/format";

export function PlayerFilterScreen({
  navigation,
  route,
}: ScreenProps<"PlayerFilter">): ReactElement | null {
  const { sessionId, playerId, returnRouteName } = route.params;
  const session = useSession(sessionId);
  if (!session) {
    return null;
  }
  const options = session.players.map((player) => ({
    label: player.label,
    accessibilityLabel: formatNameAndStatus(player),
    isSelected: player.id === playerId,
    onPress: () => navigation.popTo(returnRouteName, { sessionId, playerId: player.id }),
    children: (
      <>
        {player.gender && <GenderBadge gender={player.gender} />}
        {player.status === "left" && <PlayerStatusChip status="left" />}
      </>
    ),
  }));

  return (
    <Sheet title="Choose a player" subtitle="See their court, partner and result in every round.">
      <OptionGrid
        accessibilityLabel="Players"
        columnCount={session.mode === "mixed" ? 4 : 5}
        options={options}
      />
    </Sheet>
  );
}
