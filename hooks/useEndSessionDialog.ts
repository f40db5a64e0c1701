import { endSession, type EndSessionChoice } from "@/slices/sessionThunks";

import { useAppDispatch } from "./useAppDispatch";
import { useDevice } from "./useDevice";

/** Returns a function that asks how to end the active session. It resolves to false on cancel. */
export function useEndSessionDialog(): (title: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showDialog } = useDevice();

  return async (title) => {
    const choice = await showDialog<EndSessionChoice>({
      title,
      message: "Saving keeps its rounds and stats in History. Discarding deletes them for good.",
      actions: [
        { label: "Save to history", value: "save" },
        { label: "Discard", value: "discard", isDestructive: true },
      ],
    });
    if (choice === null) {
      return false;
    }
    dispatch(endSession(choice));
    return true;
  };
}
