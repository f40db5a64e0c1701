import type { ReactElement } from "react";

import { StatsOverview } from "@/components/stats/StatsOverview";
import { useSession } from "@/hooks/useSession";
import type { ScreenProps } from "@/navigation/routes";

export function StatsScreen({ navigation, route }: ScreenProps<"Stats">): ReactElement | null {
  const { sessionId } = route.params;
  const session = useSession(sessionId);
  if (!session) {
    return null;
  }
  return (
    <StatsOverview
      session={session}
      onPlayerPress={(playerId) => navigation.navigate("RoundHistory", { sessionId, playerId })}
    />
  );
}
