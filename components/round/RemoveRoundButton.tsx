import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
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
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={`Remove round ${round.number}`}
        disabled={hasResult(round)}
        onPress={confirmRemoval}
      />
      {/* Always laid out, so that undoing a result does not shorten the content and scroll it. */}
      <AppText
        aria-hidden={!hasResult(round)}
        variant="caption"
        tone="neutral"
        style={[styles.hint, !hasResult(round) && styles.hidden]}
      >
        To remove or regenerate this round, undo its results.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: "center" },
  hidden: { opacity: 0 },
});
