import type { ReactElement } from "react";

import { RestRequestNotice } from "@/components/players/RestRequestNotice";
import { Notice } from "@/components/ui/Notice";
import { getCourtUsage } from "@/lib/session/courtUsage";
import type { Session } from "@/lib/session/schema";
import { formatAlternatingGroupsMessage, formatEmptyCourtMessage } from "@/utils/courtMessages";

export function NextRoundNotices({ session }: { session: Session }): ReactElement {
  const usage = getCourtUsage(session);
  return (
    <>
      <RestRequestNotice session={session} />
      {/* With no court in use, GenerateButton shows this message. */}
      {usage.usedCourtCount > 0 && (
        <Notice tone="warning" message={formatEmptyCourtMessage(usage)} />
      )}
      <Notice tone="warning" message={formatAlternatingGroupsMessage(usage)} />
    </>
  );
}
