import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { findRegenerateBlocker, hasRosterChanged } from "@/lib/session/generation";
import type { Round, Session } from "@/lib/session/schema";

export function RosterChangeNotice({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement | null {
  if (!hasRosterChanged(session, round)) {
    return null;
  }
  const canRegenerate = findRegenerateBlocker(session, round) === null;
  const message = canRegenerate
    ? "Player changes apply from the next round, or now if you tap Regenerate."
    : "Player changes apply from the next round. This round stays as it is.";
  return <Notice tone="accent" message={message} />;
}
