import type { ReactElement } from "react";

import { RemoveRoundButton } from "@/components/round/RemoveRoundButton";
import { RoundLineup } from "@/components/round/RoundLineup";
import { RoundPager } from "@/components/roundHistory/RoundPager";
import { RoundStatusBanner } from "@/components/roundHistory/RoundStatusBanner";
import { Button } from "@/components/ui/Button";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useSession } from "@/hooks/useSession";
import { findCurrentRound, findRound } from "@/lib/session/rounds";
import type { ScreenProps } from "@/navigation/routes";

export function RoundDetailScreen({
  navigation,
  route,
}: ScreenProps<"RoundDetail">): ReactElement | null {
  const session = useSession(route.params.sessionId);
  const round = session && findRound(session, route.params.roundNumber);
  if (!session || !round) {
    return null;
  }
  const currentRound = findCurrentRound(session);
  const footer = (
    <>
      <RoundPager
        roundNumber={round.number}
        roundCount={session.rounds.length}
        onRoundChange={(roundNumber) => navigation.setParams({ roundNumber })}
        onJumpPress={() => navigation.navigate("RoundPicker", route.params)}
      />
      {currentRound && (
        <Button
          icon="return-down-back"
          label="Back to current round"
          onPress={() => navigation.popTo("Round")}
        />
      )}
    </>
  );

  return (
    <>
      <PinnedHeader>
        <RoundStatusBanner session={session} round={round} />
      </PinnedHeader>
      <ScrollScreen isDense footer={footer} scrollResetKey={round.id}>
        <RoundLineup session={session} round={round} />
        {round === currentRound && <RemoveRoundButton round={round} />}
      </ScrollScreen>
    </>
  );
}
