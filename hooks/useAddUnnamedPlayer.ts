import type { Gender } from "@/lib/pairing/types";
import { createPlayer, getNextPlayerNumber } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import { addPlayer } from "@/slices/sessionSlice";

import { useAppDispatch } from "./useAppDispatch";
import { useDevice } from "./useDevice";

/** Returns a function that adds the next numbered player. It resolves to false on cancel. */
export function useAddUnnamedPlayer(): (session: Session) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showDialog, announceMessage } = useDevice();

  return async ({ mode, players }) => {
    const { label } = createPlayer(getNextPlayerNumber(players), null);
    let gender: Gender | null = null;
    if (mode === "mixed") {
      gender = await showDialog<Gender>({
        title: `Add ${label}`,
        message: "Is the late arrival a man or a woman?",
        actions: [
          { label: "Man", value: "M" },
          { label: "Woman", value: "F" },
        ],
      });
      if (gender === null) {
        return false;
      }
    }
    dispatch(addPlayer({ gender }));
    announceMessage(`${label} added`);
    return true;
  };
}
