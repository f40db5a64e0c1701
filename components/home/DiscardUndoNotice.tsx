import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import type { RootNavigation } from "@/navigation/routes";
import { addSession } from "@/slices/sessionSlice";
import { formatCount } from "@/utils/format";

export function DiscardUndoNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const session = useAppSelector((state) => state.discardedSession);
  if (session === null) {
    return null;
  }
  const message = `You discarded a session of ${formatCount(session.rounds.length, "round")}.`;
  return (
    <Notice tone="warning" message={message}>
      <Button
        variant="text"
        label="Undo"
        onPress={() => {
          dispatch(addSession(session));
          navigation.navigate("Round");
        }}
      />
    </Notice>
  );
}
