import { useCallback, type ReactElement } from "react";

import { PlayerGroups } from "@/components/players/PlayerGroups";
import { AppText } from "@/components/ui/AppText";
import { Notice } from "@/components/ui/Notice";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { listConsecutiveRests } from "@/lib/session/consecutiveRests";
import { filterPlayersById } from "@/lib/session/players";
import type { Round, Session, Side } from "@/lib/session/schema";
import { setWinner } from "@/slices/sessionSlice";
import { formatConsecutiveRestMessage } from "@/utils/roundMessages";

import { CourtCard } from "./CourtCard";

/** The courts and resting players of any round. Results are editable in an active session. */
export function RoundLineup({ session, round }: { session: Session; round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const changeWinner = useCallback(
    (court: number, winner: Side | null) =>
      dispatch(setWinner({ sessionId: session.id, roundNumber: round.number, court, winner })),
    [dispatch, session.id, round.number],
  );

  return (
    <>
      {round.matches.map((match) => (
        <CourtCard
          key={match.court}
          match={match}
          players={session.players}
          onWinnerChange={session.status === "active" ? changeWinner : undefined}
        />
      ))}
      <SectionHeading title={`Resting · ${round.restingIds.length}`} />
      {round.restingIds.length === 0 && (
        <AppText tone="neutral">Everyone plays this round.</AppText>
      )}
      <PlayerGroups
        mode={session.mode}
        players={filterPlayersById(session.players, round.restingIds)}
      />
      {listConsecutiveRests(session, round).map((rest) => (
        <Notice key={rest.gender} tone="warning" message={formatConsecutiveRestMessage(rest)} />
      ))}
    </>
  );
}
