import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useDevice } from "@/hooks/useDevice";
import { findRegenerateRisk, type RegenerateRisk } from "@/lib/session/regeneration";
import type { Round } from "@/lib/session/schema";
import { regenerateRound } from "@/slices/sessionThunks";

const RISK_MESSAGES: Record<RegenerateRisk, string> = {
  hadLaterRound: "A later round was removed, so this one has probably been played.",
  hasSwap: "You swapped players in this round.",
  hasStarted: "This round is over two minutes old, so play may have started.",
};

export function RegenerateButton({
  round,
  disabled,
}: {
  round: Round;
  disabled: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog, getCurrentTime } = useDevice();

  async function handlePress(): Promise<void> {
    const risk = findRegenerateRisk(round, getCurrentTime());
    const isConfirmed =
      risk === null ||
      (await showDialog({
        title: `Regenerate round ${round.number}?`,
        message: `${RISK_MESSAGES[risk]} Its matches will be replaced.`,
        actions: [{ label: "Regenerate", value: true, isDestructive: true }],
      }));
    if (isConfirmed) {
      dispatch(regenerateRound());
    }
  }

  return (
    <Button
      variant="secondary"
      icon="shuffle"
      label="Regenerate"
      disabled={disabled}
      onPress={handlePress}
    />
  );
}
