import type { ReactElement } from "react";

import { EmptyHistory } from "@/components/history/EmptyHistory";
import { SavedSessionActions } from "@/components/history/SavedSessionActions";
import { DiscardUndoNotice } from "@/components/home/DiscardUndoNotice";
import { ResumeBanner } from "@/components/home/ResumeBanner";
import { BannerCard } from "@/components/ui/BannerCard";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useAppSelector } from "@/hooks/useAppSelector";
import type { ScreenProps } from "@/navigation/routes";
import {
  selectActiveSession,
  selectIsSavingDisabled,
  selectLastSavedSession,
} from "@/slices/selectors";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const activeSession = useAppSelector(selectActiveSession);
  const lastSavedSession = useAppSelector(selectLastSavedSession);
  const isSavingDisabled = useAppSelector(selectIsSavingDisabled);
  const newSessionButton = (
    <Button
      variant={activeSession ? "secondary" : "primary"}
      icon="add"
      label="New session"
      onPress={() => navigation.navigate("Setup")}
    />
  );

  return (
    <ScrollScreen>
      {activeSession ? (
        <>
          <ResumeBanner session={activeSession} onResume={() => navigation.navigate("Round")} />
          {newSessionButton}
        </>
      ) : (
        <BannerCard
          caption="Pickleball round robin"
          title={"Fair rounds\nin one tap"}
          description="Even rest, new partners, new opponents."
        >
          {newSessionButton}
        </BannerCard>
      )}
      <DiscardUndoNotice />
      {(activeSession || lastSavedSession) && !isSavingDisabled ? (
        <Button
          variant="secondary"
          icon="time-outline"
          label="History"
          onPress={() => navigation.navigate("History")}
        />
      ) : (
        <EmptyHistory />
      )}
      {lastSavedSession && <SavedSessionActions session={lastSavedSession} />}
    </ScrollScreen>
  );
}
