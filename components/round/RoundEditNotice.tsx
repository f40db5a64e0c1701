import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { listSortedPlayers } from "@/lib/session/players";
import type { Round, Session } from "@/lib/session/schema";
import { canRevertSwap } from "@/lib/session/substitution";
import { selectLastSwap } from "@/slices/selectors";
import { undoSwap } from "@/slices/sessionThunks";
import { formatLabels } from "@/utils/format";
import { formatRegenerationMessage } from "@/utils/roundMessages";

/** Describes the latest swap or regeneration. A result does not change its size. */
export function RoundEditNotice({
  session,
  round,
}: {
  session: Session;
  round: Round;
}): ReactElement {
  const dispatch = useAppDispatch();
  const swap = useAppSelector(selectLastSwap);
  const regeneration = useAppSelector((state) => state.roundEdits.regeneration);
  if (!swap) {
    return (
      <Notice tone="warning" message={regeneration && formatRegenerationMessage(regeneration)} />
    );
  }
  const players = listSortedPlayers(session.players, [swap.playerId, swap.otherId]);
  return (
    <Notice tone="accent" message={`${formatLabels(players)} were swapped.`}>
      <Button
        variant="text"
        label="Undo"
        accessibilityLabel="Undo swap"
        disabled={!canRevertSwap(round, swap)}
        onPress={() => dispatch(undoSwap())}
      />
    </Notice>
  );
}
