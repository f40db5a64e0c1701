import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useEndSessionDialog } from "@/hooks/useEndSessionDialog";
import { findSetupError, type SessionSetup } from "@/lib/session/setup";
import { ACTIVE_SESSION_ROUTES, type RootNavigation } from "@/navigation/routes";
import { selectHasActiveSession, selectHasStorageCapacity } from "@/slices/selectors";
import { startSession } from "@/slices/sessionThunks";

export function StartButton({ setup }: { setup: SessionSetup }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const confirmEndSession = useEndSessionDialog();
  const hasActiveSession = useAppSelector(selectHasActiveSession);
  const hasCapacity = useAppSelector(selectHasStorageCapacity);

  async function handlePress(): Promise<void> {
    if (hasActiveSession && !(await confirmEndSession("End the session in progress?"))) {
      return;
    }
    dispatch(startSession(setup));
    navigation.reset({ routes: ACTIVE_SESSION_ROUTES });
  }

  return (
    <>
      {!hasCapacity && (
        <>
          <Notice
            tone="error"
            message="History is full. Delete some old sessions to make room for a new one."
          />
          <Button
            variant="secondary"
            label="Open History"
            onPress={() => navigation.navigate("History")}
          />
        </>
      )}
      <Button
        icon="play"
        label="Start"
        disabled={!hasCapacity || findSetupError(setup) !== null}
        onPress={handlePress}
      />
    </>
  );
}
