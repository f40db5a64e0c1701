import type { ReactElement } from "react";

import { PlayerGroups } from "@/components/players/PlayerGroups";
import { EmptyState } from "@/components/ui/EmptyState";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { filterActivePlayers } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import { formatCount, MODE_NAMES } from "@/utils/format";

export function FirstRoundPrompt({ session }: { session: Session }): ReactElement {
  const players = filterActivePlayers(session.players);
  return (
    <>
      <EmptyState
        icon="people-outline"
        title={`${MODE_NAMES[session.mode]} on ${formatCount(session.courtNumbers.length, "court")}`}
        message="Give each player a number from the list, then generate the first round."
      />
      <SectionHeading title={`Players · ${players.length}`} />
      <PlayerGroups mode={session.mode} players={players} />
    </>
  );
}
