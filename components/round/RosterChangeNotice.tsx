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
  const alternative = canRegenerate ? ", or now if you tap Regenerate" : "";
  return (
    <Notice tone="accent" message={`Player changes apply from the next round${alternative}.`} />
  );
}
