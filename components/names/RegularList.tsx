import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { FormList } from "@/components/ui/FormList";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TextField } from "@/components/ui/TextField";
import { MAX_PLAYER_COUNT } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { collectNameKeys, filterByLabel, getNameKey, sortByLabel } from "@/lib/names/names";
import type { Person } from "@/lib/session/schema";
import { selectRegulars } from "@/slices/selectors";
import { addRegulars } from "@/slices/sessionSlice";
import { PLAYER_LIMIT_MESSAGE } from "@/utils/format";

import { RegularRow } from "./RegularRow";

export interface NameSelection {
  selectedPeople: Person[];
  /** The players already in the session, who count toward its limit and are not offered. */
  sessionPlayers: Person[];
  isGenderRequired: boolean;
  onChange: (selectedPeople: Person[]) => void;
}

interface RegularListProps extends NameSelection {
  /** Listed first, in this order. Selecting a row does not pin it, so that no row moves. */
  pinnedPeople: Person[];
}

export function RegularList({
  selectedPeople,
  sessionPlayers,
  isGenderRequired,
  onChange,
  pinnedPeople,
}: RegularListProps): ReactElement {
  const dispatch = useAppDispatch();
  const regulars = useAppSelector(selectRegulars);
  const [query, setQuery] = useState("");
  const [rejectedLabel, setRejectedLabel] = useState<string | null>(null);
  const people = useMemo(() => {
    const sessionKeys = collectNameKeys(sessionPlayers);
    const pinIndexByLabel = new Map(pinnedPeople.map(({ label }, index) => [label, index]));
    const candidates = uniqBy([...selectedPeople, ...regulars], ({ label }) =>
      getNameKey(label),
    ).filter(({ label }) => !sessionKeys.has(getNameKey(label)));
    return sortBy(sortByLabel(candidates), ({ label }) => pinIndexByLabel.get(label) ?? Infinity);
  }, [selectedPeople, regulars, sessionPlayers, pinnedPeople]);

  function changeSelection(person: Person, isSelected: boolean): void {
    const isOverLimit =
      isSelected && sessionPlayers.length + selectedPeople.length >= MAX_PLAYER_COUNT;
    setRejectedLabel(isOverLimit ? person.label : null);
    if (!isOverLimit) {
      const otherPeople = selectedPeople.filter(({ label }) => label !== person.label);
      onChange(isSelected ? [...otherPeople, person] : otherPeople);
    }
  }

  function updatePerson(person: Person): void {
    dispatch(addRegulars([person]));
    onChange(selectedPeople.map((other) => (other.label === person.label ? person : other)));
  }

  const header = (
    <View style={styles.header}>
      <SectionHeading title={`Regulars · ${selectedPeople.length} of ${people.length} ticked`} />
      <Row>
        <TextField
          icon="search"
          accessibilityLabel="Search regulars"
          placeholder="Search regulars"
          value={query}
          onChangeText={setQuery}
        />
      </Row>
    </View>
  );

  return (
    <FormList
      data={filterByLabel(people, query)}
      keyExtractor={(person) => person.label}
      ListHeaderComponent={people.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="people-outline"
          title={people.length > 0 ? "No regular matches" : "Add names above"}
          message="Type one name at a time, or paste a whole list from a chat or a spreadsheet. Names are remembered for next time."
        />
      }
      renderItem={({ item: person }) => (
        <RegularRow
          person={person}
          isSelected={selectedPeople.includes(person)}
          isGenderRequired={isGenderRequired}
          errorMessage={person.label === rejectedLabel ? `${PLAYER_LIMIT_MESSAGE}.` : null}
          onSelectionChange={(isSelected) => changeSelection(person, isSelected)}
          onGenderChange={(gender) => updatePerson({ ...person, gender })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
