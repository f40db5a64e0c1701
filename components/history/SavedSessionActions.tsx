import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useCanReopen } from "@/hooks/useCanReopen";
import type { Session } from "@/lib/session/schema";
import { ACTIVE_SESSION_ROUTES, type RootNavigation } from "@/navigation/routes";
import { reopenLastSession } from "@/slices/sessionSlice";
import { prepareToPlayAgain } from "@/slices/sessionThunks";

export function SavedSessionActions({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const canReopen = useCanReopen(session);

  function playAgain(): void {
    dispatch(prepareToPlayAgain(session));
    navigation.navigate("Setup");
  }

  function reopenSession(): void {
    dispatch(reopenLastSession());
    navigation.reset({ routes: ACTIVE_SESSION_ROUTES });
  }

  return (
    <Row>
      <Button
        variant="secondary"
        icon="repeat"
        label="Play again"
        style={styles.button}
        onPress={playAgain}
      />
      {canReopen && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label="Reopen"
          style={styles.button}
          onPress={reopenSession}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
