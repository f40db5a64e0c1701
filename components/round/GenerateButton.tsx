import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { MAX_ROUND_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useDevice } from "@/hooks/useDevice";
import { getCourtUsage } from "@/lib/session/courtUsage";
import { findGenerateBlocker } from "@/lib/session/generation";
import { findCurrentRound } from "@/lib/session/rounds";
import type { Session } from "@/lib/session/schema";
import { generateNextRound } from "@/slices/sessionThunks";
import { formatEmptyCourtMessage } from "@/utils/courtMessages";
import { formatUnscoredMessage } from "@/utils/roundMessages";

const ROUND_LIMIT_MESSAGE = `A session holds at most ${MAX_ROUND_COUNT} rounds. End this one and start another.`;

export function GenerateButton({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog } = useDevice();
  const currentRound = findCurrentRound(session);
  const blocker = findGenerateBlocker(session);

  async function handlePress(): Promise<void> {
    const unscoredMessage = currentRound && formatUnscoredMessage(currentRound);
    if (unscoredMessage) {
      const isConfirmed = await showDialog({
        title: unscoredMessage,
        message: "Unscored matches count as played. You can add the results later under Rounds.",
        actions: [{ label: "Generate anyway", value: true }],
      });
      if (!isConfirmed) {
        return;
      }
    }
    dispatch(generateNextRound(session.rounds.length + 1));
  }

  return (
    <>
      {blocker === "roundLimit" && <Notice tone="error" message={ROUND_LIMIT_MESSAGE} />}
      {blocker === "tooFewPlayers" && (
        <Notice tone="error" message={formatEmptyCourtMessage(getCourtUsage(session))} />
      )}
      <Button
        icon="play"
        label={currentRound ? "Generate Next Round" : "Generate First Round"}
        disabled={blocker !== null}
        onPress={handlePress}
      />
    </>
  );
}
