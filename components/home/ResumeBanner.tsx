import type { ReactElement } from "react";

import { BannerCard } from "@/components/ui/BannerCard";
import { Button } from "@/components/ui/Button";
import { filterActivePlayers } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import { formatCourtsInUse, formatPlayerCount, MODE_NAMES } from "@/utils/format";

interface ResumeBannerProps {
  session: Session;
  onResume: () => void;
}

export function ResumeBanner({ session, onResume }: ResumeBannerProps): ReactElement {
  const { mode, players, rounds } = session;
  const details = [
    MODE_NAMES[mode],
    formatCourtsInUse(session),
    formatPlayerCount(filterActivePlayers(players).length),
  ];
  return (
    <BannerCard
      caption="Session in progress"
      title={rounds.length === 0 ? "Ready to play" : `Round ${rounds.length}`}
      description={details.join(" · ")}
    >
      <Button icon="play" label="Resume session" onPress={onResume} />
    </BannerCard>
  );
}
