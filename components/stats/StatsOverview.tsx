import type { ReactElement } from "react";

import { Row } from "@/components/ui/Row";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TotalTile } from "@/components/ui/TotalTile";
import { sortByLabel } from "@/lib/names/names";
import type { Session } from "@/lib/session/schema";
import { selectStats } from "@/slices/selectors";

import { GamesPlayedChart } from "./GamesPlayedChart";
import { StatsTable } from "./StatsTable";

interface StatsOverviewProps {
  session: Session;
  onPlayerPress: (playerId: string) => void;
}

export function StatsOverview({ session, onPlayerPress }: StatsOverviewProps): ReactElement {
  const { players, roundCount, matchCount, maxRestDifference } = selectStats(session);
  return (
    <ScrollScreen>
      <Row>
        <TotalTile icon="repeat" label="Rounds" value={roundCount} />
        <TotalTile icon="trophy-outline" label="Matches" value={matchCount} />
        <TotalTile
          icon="cafe-outline"
          label="Max rest difference"
          value={maxRestDifference}
          note={roundCount > 0 ? `for round ${roundCount}'s players` : undefined}
        />
      </Row>
      <SectionHeading title={`Players · ${players.length}`} />
      <StatsTable mode={session.mode} players={players} onPlayerPress={onPlayerPress} />
      <SectionHeading title="Games played" />
      <GamesPlayedChart players={sortByLabel(players)} />
    </ScrollScreen>
  );
}
