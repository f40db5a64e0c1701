import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { findRegenerateBlocker, type RegenerateBlocker } from "@/lib/session/regeneration";
import { hasResult } from "@/lib/session/rounds";
import type { Round, Session } from "@/lib/session/schema";

import { NextRoundNotices } from "./NextRoundNotices";
import { PartnershipProgressBar } from "./PartnershipProgressBar";
import { PendingChangesNotice } from "./PendingChangesNotice";
import { RegenerateButton } from "./RegenerateButton";
import { RemoveRoundButton } from "./RemoveRoundButton";
import { RoundEditNotice } from "./RoundEditNotice";
import { RoundLineup } from "./RoundLineup";
import { RoundSummary } from "./RoundSummary";

const BLOCKER_MESSAGES: Record<RegenerateBlocker, string> = {
  tooFewPlayers: "Too few players remain to regenerate.",
  noAlternative: "No other fair match-up exists this round.",
};

/** At most two short notices come before the courts, and all others after them. */
export function CurrentRound({ session, round }: { session: Session; round: Round }): ReactElement {
  const blocker = findRegenerateBlocker(session, round);
  useAnnouncement(`Round ${round.number} is ready`, round.createdAt);
  return (
    <>
      <Row>
        <RegenerateButton round={round} disabled={blocker !== null || hasResult(round)} />
        <RoundSummary session={session} />
      </Row>
      <RoundEditNotice session={session} round={round} />
      <PendingChangesNotice session={session} round={round} />
      <RoundLineup session={session} round={round} />
      {blocker && (
        <AppText variant="caption" tone="neutral">
          {BLOCKER_MESSAGES[blocker]}
        </AppText>
      )}
      <NextRoundNotices session={session} />
      <PartnershipProgressBar session={session} round={round} />
      <RemoveRoundButton round={round} />
    </>
  );
}
