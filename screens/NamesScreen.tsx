import type { ReactElement } from "react";

import { NameChooser } from "@/components/names/NameChooser";
import { Button } from "@/components/ui/Button";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import type { Player } from "@/lib/session/schema";
import type { ScreenProps } from "@/navigation/routes";
import { selectSetup } from "@/slices/selectors";
import { setNamedPlayers } from "@/slices/setupSlice";

const NO_PLAYERS: Player[] = [];

export function NamesScreen({ navigation }: ScreenProps<"Names">): ReactElement {
  const dispatch = useAppDispatch();
  const { mode, namedPlayers } = useAppSelector(selectSetup);
  return (
    <NameChooser
      selectedPeople={namedPlayers}
      sessionPlayers={NO_PLAYERS}
      isGenderRequired={mode === "mixed"}
      onChange={(people) => dispatch(setNamedPlayers(people))}
      footer={<Button icon="checkmark" label="Done" onPress={navigation.goBack} />}
    />
  );
}
