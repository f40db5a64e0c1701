import compact from "lodash/compact";

import { selectCurrentRound, selectIsSavingDisabled } from "@/slices/selectors";
import { endSession, type EndSessionChoice } from "@/slices/sessionThunks";
import { formatUnscoredMessage } from "@/utils/roundMessages";

import { useAppDispatch } from "./useAppDispatch";
import { useAppSelector } from "./useAppSelector";
import { useDevice } from "./useDevice";

const SAVE_ACTION = { label: "Save to history", value: "save" } as const;
const DISCARD_ACTION = { label: "Discard", value: "discard", isDestructive: true } as const;

/** Returns a function that asks how to end the active session. It resolves to false on cancel. */
export function useEndSessionDialog(): (title: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showDialog } = useDevice();
  const isSavingDisabled = useAppSelector(selectIsSavingDisabled);
  const round = useAppSelector(selectCurrentRound);

  function requestChoice(title: string): Promise<EndSessionChoice | null> {
    if (isSavingDisabled) {
      const message = "Saving is off, so this session cannot be kept.";
      return showDialog({ title, message, actions: [DISCARD_ACTION] });
    }
    const unscoredMessage = round && formatUnscoredMessage(round);
    const message = compact([
      unscoredMessage && `${unscoredMessage}.`,
      "Saving keeps its rounds and stats in History. Discarding deletes them.",
    ]).join(" ");
    return showDialog<EndSessionChoice>({ title, message, actions: [SAVE_ACTION, DISCARD_ACTION] });
  }

  return async (title) => {
    const choice = await requestChoice(title);
    if (choice === null) {
      return false;
    }
    dispatch(endSession(choice));
    return true;
  };
}
