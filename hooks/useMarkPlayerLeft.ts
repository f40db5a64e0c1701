import { findCurrentRound, findPlayerMatch } from "@/lib/session/rounds";
import type { Player, Session } from "@/lib/session/schema";
import { findFairestSubstitute, listSubstitutes } from "@/lib/session/substitution";
import { setPlayerStatus } from "@/slices/sessionSlice";
import { swapPlayers } from "@/slices/sessionThunks";
import { formatName } from "@/utils/format";

import { useAppDispatch } from "./useAppDispatch";
import { useDevice } from "./useDevice";

/** Returns a function that marks a player as left, and offers a substitute for their match. */
export function useMarkPlayerLeft(session: Session): (player: Player) => Promise<void> {
  const dispatch = useAppDispatch();
  const { showDialog } = useDevice();

  return async (player) => {
    dispatch(setPlayerStatus({ id: player.id, status: "left" }));
    const round = findCurrentRound(session);
    const match = round && findPlayerMatch(round, player.id);
    const substitute =
      match && findFairestSubstitute(round, listSubstitutes(session, round, player));
    if (!substitute) {
      return;
    }
    const isConfirmed = await showDialog({
      title: `Bring ${formatName(substitute)} on?`,
      message: `${formatName(player)} has left court ${match.court}, and ${formatName(substitute)} is next in line to play.`,
      actions: [{ label: "Substitute", value: true }],
    });
    if (isConfirmed) {
      dispatch(swapPlayers(player.id, substitute.id));
    }
  };
}
