import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { listCourtsClosedByRequests } from "@/lib/session/courtUsage";
import type { Session } from "@/lib/session/schema";
import { formatRestRequestMessage } from "@/utils/courtMessages";

export function RestRequestNotice({ session }: { session: Session }): ReactElement {
  const closesCourt = listCourtsClosedByRequests(session).length > 0;
  return (
    <Notice tone={closesCourt ? "warning" : "accent"} message={formatRestRequestMessage(session)} />
  );
}
