import { memo, type ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { listPlayersInDisplayOrder } from "@/lib/session/players";
import type { Player, Round } from "@/lib/session/schema";

import { MatchRow } from "./MatchRow";
import { PlayerListLine } from "./PlayerListLine";

interface RoundCardProps {
  round: Round;
  /** All players of the session. */
  players: Player[];
  onRoundPress: (roundNumber: number) => void;
}

/** Screen readers read the rows one by one, and open the round from its heading. */
export const RoundCard = memo(function RoundCard({
  round,
  players,
  onRoundPress,
}: RoundCardProps): ReactElement {
  return (
    <Touchable role="none" accessible={false} onPress={() => onRoundPress(round.number)}>
      <Card isCompact>
        {round.matches.map((match) => (
          <MatchRow key={match.id} match={match} players={players} />
        ))}
        <PlayerListLine
          title="Resting"
          players={listPlayersInDisplayOrder(players, round.restingIds)}
        />
      </Card>
    </Touchable>
  );
});
