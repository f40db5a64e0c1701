import difference from "lodash/difference";
import { memo, type ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Touchable } from "@/components/ui/Touchable";
import { listSortedPlayers } from "@/lib/session/players";
import type { Player, Round } from "@/lib/session/schema";

import { MatchRow } from "./MatchRow";
import { PlayerListLine } from "./PlayerListLine";

interface RoundCardProps {
  round: Round;
  isCurrent: boolean;
  /** All players of the session. */
  players: Player[];
  onRoundPress: (roundNumber: number) => void;
}

/** Screen readers read the rows one by one, and open the round from its heading. */
export const RoundCard = memo(function RoundCard({
  round,
  isCurrent,
  players,
  onRoundPress,
}: RoundCardProps): ReactElement {
  const { restingIds, requestedRestIds = [], swappedIds, fixedPairs } = round;
  const playerLists = [
    { title: "Resting", ids: difference(restingIds, requestedRestIds) },
    { title: "Asked to sit out", ids: requestedRestIds },
    { title: "Swapped", ids: swappedIds },
  ];
  return (
    <Touchable role="none" accessible={false} onPress={() => onRoundPress(round.number)}>
      <Card isCompact>
        {round.matches.map((match) => (
          <MatchRow
            key={match.id}
            match={match}
            players={players}
            fixedPairs={fixedPairs}
            isCurrent={isCurrent}
          />
        ))}
        {playerLists.map(({ title, ids }) => (
          <PlayerListLine
            key={title}
            title={title}
            players={listSortedPlayers(players, ids)}
            showsStatus={isCurrent}
          />
        ))}
      </Card>
    </Touchable>
  );
});
