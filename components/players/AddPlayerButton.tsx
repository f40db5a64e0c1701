import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { useAddUnnamedPlayer } from "@/hooks/useAddUnnamedPlayer";
import { hasName } from "@/lib/session/players";
import type { Session } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";
import { PLAYER_LIMIT_MESSAGE } from "@/utils/format";

export function AddPlayerButton({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const addUnnamedPlayer = useAddUnnamedPlayer();
  const isFull = session.players.length >= MAX_PLAYER_COUNT;

  function handlePress(): void {
    if (session.players.some(hasName)) {
      navigation.navigate("LateArrivals");
    } else {
      void addUnnamedPlayer(session);
    }
  }

  return (
    <>
      <Button icon="person-add" label="Add late arrival" disabled={isFull} onPress={handlePress} />
      {isFull && (
        <Notice tone="accent" message={`${PLAYER_LIMIT_MESSAGE}, including those who left.`} />
      )}
    </>
  );
}
