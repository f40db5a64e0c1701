import type { ReactElement } from "react";

import { EmptyHistory } from "@/components/history/EmptyHistory";
import { DiscardUndoNotice } from "@/components/home/DiscardUndoNotice";
import { LastSessionCard } from "@/components/home/LastSessionCard";
import { ResumeBanner } from "@/components/home/ResumeBanner";
import { BannerCard } from "@/components/ui/BannerCard";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import type { ScreenProps } from "@/navigation/routes";
import {
  selectActiveSession,
  selectIsSavingDisabled,
  selectLastSavedSession,
} from "@/slices/selectors";
import { DEFAULT_SETUP_INPUT, resetSetup } from "@/slices/setupSlice";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const dispatch = useAppDispatch();
  const activeSession = useAppSelector(selectActiveSession);
  const lastSavedSession = useAppSelector(selectLastSavedSession);
  const isSavingDisabled = useAppSelector(selectIsSavingDisabled);

  function openSetup(): void {
    dispatch(resetSetup(DEFAULT_SETUP_INPUT));
    navigation.navigate("Setup");
  }

  const newSessionButton = (
    <Button
      variant={activeSession ? "secondary" : "primary"}
      icon="add"
      label="New session"
      onPress={openSetup}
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
      {lastSavedSession && (
        <>
          <SectionHeading title="Last session" />
          <LastSessionCard
            session={lastSavedSession}
            onPress={() => navigation.navigate("SavedSession", { sessionId: lastSavedSession.id })}
          />
        </>
      )}
    </ScrollScreen>
  );
}
