import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useDevice } from "@/hooks/useDevice";
import type { Gender } from "@/lib/pairing/types";
import { createPlayer } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import { addPlayer } from "@/slices/sessionSlice";

const PLAYER_LIMIT_MESSAGE = `A session holds at most ${MAX_PLAYER_COUNT} players, including those who left.`;

export function AddPlayerButton({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog, announceMessage } = useDevice();
  const isFull = session.players.length >= MAX_PLAYER_COUNT;
  const nextLabel = createPlayer(session.players.length, null).label;

  function addArrival(gender: Gender | null): void {
    dispatch(addPlayer({ gender }));
    announceMessage(`${nextLabel} added`);
  }

  async function handlePress(): Promise<void> {
    if (session.mode !== "mixed") {
      addArrival(null);
      return;
    }
    const gender = await showDialog<Gender>({
      title: `Add ${nextLabel}`,
      message: "Is the late arrival a man or a woman?",
      actions: [
        { label: "Man", value: "M" },
        { label: "Woman", value: "F" },
      ],
    });
    if (gender !== null) {
      addArrival(gender);
    }
  }

  return (
    <>
      <Button icon="person-add" label="Add late arrival" disabled={isFull} onPress={handlePress} />
      {isFull && <Notice tone="accent" message={PLAYER_LIMIT_MESSAGE} />}
    </>
  );
}
