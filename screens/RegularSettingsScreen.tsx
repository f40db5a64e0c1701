import type { ReactElement } from "react";

import { GenderControl } from "@/components/names/GenderControl";
import { NameForm } from "@/components/names/NameForm";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useCloseScreenWhen } from "@/hooks/useCloseScreenWhen";
import { collectNameKeys, findNameError } from "@/lib/names/names";
import type { Person } from "@/lib/session/schema";
import type { ScreenProps } from "@/navigation/routes";
import { selectRegulars } from "@/slices/selectors";
import { removeRegular, updateRegular } from "@/slices/sessionSlice";

export function RegularSettingsScreen({
  route,
}: ScreenProps<"RegularSettings">): ReactElement | null {
  const { label } = route.params;
  const dispatch = useAppDispatch();
  const regulars = useAppSelector(selectRegulars);
  const regular = regulars.find((candidate) => candidate.label === label);
  useCloseScreenWhen(!regular);
  if (!regular) {
    return null;
  }
  const otherKeys = collectNameKeys(regulars.filter((other) => other !== regular));
  const changeRegular = (changes: Partial<Person>): void => {
    dispatch(updateRegular({ label, regular: { ...regular, ...changes } }));
  };

  return (
    <ScrollScreen>
      <NameForm
        savedName={label}
        findError={(name) => findNameError(name, otherKeys)}
        onSave={(name) => changeRegular({ label: name })}
      />
      <SectionHeading title="In Mixed Doubles" />
      <GenderControl gender={regular.gender} onChange={(gender) => changeRegular({ gender })} />
      <AppText variant="caption" tone="neutral">
        Nothing here changes a saved session or the one in progress.
      </AppText>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Remove from regulars"
        onPress={() => dispatch(removeRegular(label))}
      />
    </ScrollScreen>
  );
}
