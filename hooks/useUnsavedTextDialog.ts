import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useDevice } from "./useDevice";

const SAVE_ACTION = { label: "Save", value: "save" } as const;
const DISCARD_ACTION = { label: "Discard", value: "discard", isDestructive: true } as const;

/** Asks before the screen closes with unsaved text. Omit `saveText` while the text is invalid. */
export function useUnsavedTextDialog(hasUnsavedText: boolean, saveText?: () => void): void {
  const navigation = useNavigation();
  const { showDialog } = useDevice();

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const choice = await showDialog<"save" | "discard">({
      title: "Leave without saving?",
      message: "What you typed has not been saved.",
      actions: saveText ? [SAVE_ACTION, DISCARD_ACTION] : [DISCARD_ACTION],
    });
    if (choice === "save") {
      saveText?.();
    }
    if (choice !== null) {
      navigation.dispatch(data.action);
    }
  });
}
