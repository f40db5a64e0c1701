import type { ReactElement } from "react";

import { PlayerGroup } from "@/components/players/PlayerGroup";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { listConsecutiveRests } from "@/lib/session/consecutiveRests";
import { filterPlayersById, listSortedPlayers } from "@/lib/session/players";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Round, Session } from "@/lib/session/schema";
import { formatLabels } from "@/utils/format";
import { formatConsecutiveRestMessages } from "@/utils/roundMessages";

export function RestingPlayers({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement {
  const requestingPlayers = listSortedPlayers(session.players, round.requestedRestIds);
  const messages = listConsecutiveRests(session, round).flatMap(formatConsecutiveRestMessages);
  return (
    <>
      <PlayerGroup
        title="Resting"
        players={filterPlayersById(session.players, round.restingIds)}
        showsStatus={round === findCurrentRound(session)}
      />
      {requestingPlayers.length > 0 && (
        <AppText
          variant="caption"
          tone="neutral"
        >{`${formatLabels(requestingPlayers)} asked to sit out.`}</AppText>
      )}
      {messages.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
