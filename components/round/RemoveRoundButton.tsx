import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useDevice } from "@/hooks/useDevice";
import { hasResult } from "@/lib/session/rounds";
import type { Round } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";
import { removeRound } from "@/slices/sessionSlice";

/** `round` is the newest round of the active session. */
export function RemoveRoundButton({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const { showDialog } = useDevice();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await showDialog({
      title: `Remove round ${round.number}?`,
      message: "It will not count as played or rested for anyone.",
      actions: [{ label: "Remove", value: true, isDestructive: true }],
    });
    if (isConfirmed) {
      navigation.popTo("Round");
      dispatch(removeRound(round.number));
    }
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={`Remove round ${round.number}`}
      disabled={hasResult(round)}
      onPress={confirmRemoval}
    />
  );
}
