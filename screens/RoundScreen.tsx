import type { ReactElement } from "react";

import { CurrentRound } from "@/components/round/CurrentRound";
import { FirstRoundPrompt } from "@/components/round/FirstRoundPrompt";
import { GenerateButton } from "@/components/round/GenerateButton";
import { SessionLinks } from "@/components/round/SessionLinks";
import { StorageNotice } from "@/components/storage/StorageNotice";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useAppSelector } from "@/hooks/useAppSelector";
import { findCurrentRound } from "@/lib/session/rounds";
import { selectActiveSession } from "@/slices/selectors";

export function RoundScreen(): ReactElement | null {
  const session = useAppSelector(selectActiveSession);
  if (!session) {
    return null;
  }
  const round = findCurrentRound(session);
  // Above the courts, the storage notice would move the Win buttons when a result fails to save.
  const footer = (
    <>
      <StorageNotice />
      <SessionLinks session={session} />
      <GenerateButton session={session} />
    </>
  );

  return (
    <ScrollScreen isDense footer={footer} scrollResetKey={round?.id}>
      {round ? (
        <CurrentRound session={session} round={round} />
      ) : (
        <FirstRoundPrompt session={session} />
      )}
    </ScrollScreen>
  );
}
