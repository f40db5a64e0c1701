import { useNavigation } from "@react-navigation/native";
import capitalize from "lodash/capitalize";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GenderBadge } from "@/components/players/GenderBadge";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Option } from "@/components/ui/Option";
import { SPACING } from "@/constants/theme";
import { GENDERS, type Gender } from "@/lib/pairing/types";
import type { Person } from "@/lib/session/schema";
import type { RootNavigation } from "@/navigation/routes";
import { getPlayerNoun } from "@/utils/format";

interface RegularRowProps {
  person: Person;
  isSelected: boolean;
  isGenderRequired: boolean;
  errorMessage: string | null;
  onSelectionChange: (isSelected: boolean) => void;
  onGenderChange: (gender: Gender) => void;
}

export function RegularRow({
  person: { label, gender },
  isSelected,
  isGenderRequired,
  errorMessage,
  onSelectionChange,
  onGenderChange,
}: RegularRowProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const asksForGender = isGenderRequired && isSelected && gender === null;
  return (
    <ListRow errorMessage={errorMessage}>
      <Checkbox label={label} isChecked={isSelected} onChange={onSelectionChange} />
      {isGenderRequired && gender && <GenderBadge gender={gender} />}
      {asksForGender ? (
        GENDERS.map((option) => (
          <Option
            key={option}
            label={capitalize(getPlayerNoun(option))}
            accessibilityLabel={`${label} is a ${getPlayerNoun(option)}`}
            isSelected={false}
            style={styles.genderOption}
            onPress={() => onGenderChange(option)}
          />
        ))
      ) : (
        <IconButton
          isPlain
          icon="create-outline"
          accessibilityLabel={`Edit ${label}`}
          onPress={() => navigation.navigate("RegularSettings", { label })}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  genderOption: { paddingHorizontal: SPACING.sm },
});
