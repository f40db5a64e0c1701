import type { ReactElement } from "react";

import { RoundHistory } from "@/components/roundHistory/RoundHistory";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/routes";

export function RoundHistoryScreen({ route }: ScreenProps<"RoundHistory">): ReactElement | null {
  const session = useSession(route.params.sessionId);
  return session ? <RoundHistory session={session} route={route} /> : null;
}
