import type { ReactElement } from "react";

import { StatsOverview } from "@/components/stats/StatsOverview";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/routes";

export function StatsScreen({ route }: ScreenProps<"Stats">): ReactElement | null {
  const session = useSession(route.params.sessionId);
  return session ? <StatsOverview session={session} /> : null;
}
