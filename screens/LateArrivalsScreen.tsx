import { useState, type ReactElement } from "react";

import { NameChooser } from "@/components/names/NameChooser";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAddUnnamedPlayer } from "@/hooks/useAddUnnamedPlayer";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import type { ScreenProps } from "@/navigation/routes";
import { selectActiveSession, selectRegulars } from "@/slices/selectors";
import { addPlayer } from "@/slices/sessionSlice";
import { formatPlayerCount } from "@/utils/format";
import { formatUnknownGenderMessage } from "@/utils/nameMessages";

export function LateArrivalsScreen({
  navigation,
}: ScreenProps<"LateArrivals">): ReactElement | null {
  const dispatch = useAppDispatch();
  const addUnnamedPlayer = useAddUnnamedPlayer();
  const session = useAppSelector(selectActiveSession);
  const [labels, setLabels] = useState<string[]>([]);
  const people = useAppSelector(selectRegulars).filter(({ label }) => labels.includes(label));
  if (!session) {
    return null;
  }
  const isGenderRequired = session.mode === "mixed";
  const genderMessage = isGenderRequired ? formatUnknownGenderMessage(people) : null;

  const addPeople = (): void => {
    people.forEach((person) => dispatch(addPlayer(person)));
    navigation.goBack();
  };
  const addWithoutName = async (): Promise<void> => {
    if (await addUnnamedPlayer(session)) {
      navigation.goBack();
    }
  };
  const footer =
    people.length === 0 ? (
      <Button variant="secondary" label="Add an unnamed player" onPress={addWithoutName} />
    ) : (
      <>
        <Notice tone="warning" message={genderMessage} />
        <Button
          icon="person-add"
          label={`Add ${formatPlayerCount(people.length)}`}
          disabled={genderMessage !== null}
          onPress={addPeople}
        />
      </>
    );

  return (
    <NameChooser
      selectedPeople={people}
      sessionPlayers={session.players}
      isGenderRequired={isGenderRequired}
      onChange={(selectedPeople) => setLabels(selectedPeople.map(({ label }) => label))}
      footer={footer}
    />
  );
}
