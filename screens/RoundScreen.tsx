import type { ReactElement } from "react";

import { FirstRoundPrompt } from "@/components/round/FirstRoundPrompt";
import { GenerateButton } from "@/components/round/GenerateButton";
import { PartnershipProgressBar } from "@/components/round/PartnershipProgressBar";
import { RemoveRoundButton } from "@/components/round/RemoveRoundButton";
import { RosterChangeNotice } from "@/components/round/RosterChangeNotice";
import { RoundLineup } from "@/components/round/RoundLineup";
import { RoundSummary } from "@/components/round/RoundSummary";
import { SessionLinks } from "@/components/round/SessionLinks";
import { Notice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useAppSelector } from "@/hooks/useAppSelector";
import { getCourtUsage } from "@/lib/session/courtUsage";
import { findCurrentRound } from "@/lib/session/rounds";
import { selectActiveSession } from "@/slices/selectors";
import { formatAlternatingGroupsMessage, formatEmptyCourtMessage } from "@/utils/roundMessages";

export function RoundScreen(): ReactElement | null {
  const session = useAppSelector(selectActiveSession);
  if (!session) {
    return null;
  }
  const round = findCurrentRound(session);
  const usage = getCourtUsage(session);
  const footer = (
    <>
      <SessionLinks sessionId={session.id} />
      <GenerateButton session={session} />
    </>
  );

  return (
    <ScrollScreen footer={footer} scrollResetKey={round?.id}>
      {round ? (
        <>
          <RoundSummary session={session} round={round} />
          <PartnershipProgressBar session={session} />
          <RosterChangeNotice session={session} round={round} />
        </>
      ) : (
        <FirstRoundPrompt session={session} />
      )}
      {/* With no court in use, GenerateButton shows this message. */}
      {usage.courtsInUse > 0 && <Notice tone="warning" message={formatEmptyCourtMessage(usage)} />}
      {round && <RoundLineup session={session} round={round} />}
      <Notice tone="warning" message={formatAlternatingGroupsMessage(usage)} />
      {round && <RemoveRoundButton round={round} />}
    </ScrollScreen>
  );
}
