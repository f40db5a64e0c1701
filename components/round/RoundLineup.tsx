import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { Grid } from "@/components/ui/Grid";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useIsTablet } from "@/hooks/useIsTablet";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Round, Session, Side } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";
import { setWinner } from "@/slices/sessionSlice";

import { CourtCard } from "./CourtCard";
import { RestingPlayers } from "./RestingPlayers";

/** The courts and resting players of any round. Results are editable in an active session. */
export function RoundLineup({ session, round }: { session: Session; round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const isTablet = useIsTablet();
  const changeWinner = useCallback(
    (court: number, winner: Side | null) =>
      dispatch(setWinner({ sessionId: session.id, roundNumber: round.number, court, winner })),
    [dispatch, session.id, round.number],
  );
  const openSwap = useCallback(
    (court: number) => navigation.navigate("Swap", { court }),
    [navigation],
  );

  return (
    <>
      <Grid
        columnCount={isTablet && round.matches.length > 1 ? 2 : 1}
        gap={isTablet ? SPACING.md : 6}
      >
        {round.matches.map((match) => (
          <CourtCard
            key={match.court}
            match={match}
            players={session.players}
            fixedPairs={round.fixedPairs}
            onWinnerChange={session.status === "active" ? changeWinner : undefined}
            onSwapPress={round === findCurrentRound(session) ? openSwap : undefined}
          />
        ))}
      </Grid>
      <RestingPlayers session={session} round={round} />
    </>
  );
}
