import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { findGenerateBlocker } from "@/lib/session/generation";
import { haveSettingsChanged, revertNewestRound } from "@/lib/session/roundSettings";
import type { Round, Session } from "@/lib/session/schema";

/** The text does not depend on the results, so entering one does not move the Win buttons. */
export function PendingChangesNotice({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement | null {
  if (!haveSettingsChanged(session, round)) {
    return null;
  }
  const suggestsRegenerate =
    !round.hadLaterRound && findGenerateBlocker(revertNewestRound(session)) === null;
  const suggestion = suggestsRegenerate ? ", or now if you tap Regenerate before any result" : "";
  return <Notice tone="accent" message={`Changes apply from the next round${suggestion}.`} />;
}
