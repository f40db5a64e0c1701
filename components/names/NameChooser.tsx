import { useState, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PinnedFooter } from "@/components/ui/PinnedFooter";
import { PinnedHeader } from "@/components/ui/PinnedHeader";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { MAX_NAME_LIST_LENGTH, MAX_PLAYER_COUNT } from "@/constants/limits";
import { useAppDispatch } from "@/hooks/useAppDispatch";
import { useAppSelector } from "@/hooks/useAppSelector";
import { useNameDraft } from "@/hooks/useNameDraft";
import { useUnsavedTextDialog } from "@/hooks/useUnsavedTextDialog";
import { collectNameKeys, sortByLabel } from "@/lib/names/names";
import { resolveRegular } from "@/lib/session/regulars";
import { selectRegulars } from "@/slices/selectors";
import { addRegulars } from "@/slices/sessionSlice";
import { formatCount, PLAYER_LIMIT_MESSAGE } from "@/utils/format";

import { DraftList } from "./DraftList";
import { RegularList, type NameSelection } from "./RegularList";

const TOO_LONG_MESSAGE = `This text is over ${MAX_NAME_LIST_LENGTH.toLocaleString("en")} characters. Shorten it to just the names.`;

interface NameChooserProps extends NameSelection {
  /** Shown while no typed text is waiting to be added. */
  footer: ReactNode;
}

/** Chooses people from the regulars, or from typed or pasted text. */
export function NameChooser({ footer, ...selection }: NameChooserProps): ReactElement {
  const { selectedPeople, sessionPlayers, onChange } = selection;
  const dispatch = useAppDispatch();
  const regulars = useAppSelector(selectRegulars);
  const [pinnedPeople, setPinnedPeople] = useState(() => sortByLabel(selectedPeople));
  const presentPeople = [...sessionPlayers, ...selectedPeople];
  const draft = useNameDraft(collectNameKeys(presentPeople));

  const hasText = draft.text.trim() !== "";
  const newEntries = draft.entries.filter((entry) => entry.isSelected);
  const excessCount = presentPeople.length + newEntries.length - MAX_PLAYER_COUNT;
  const canAdd =
    newEntries.length > 0 && excessCount <= 0 && newEntries.every((entry) => !entry.error);
  useUnsavedTextDialog(hasText);

  function addEntries(): void {
    if (canAdd) {
      const people = newEntries.map((entry) => resolveRegular(regulars, entry));
      dispatch(addRegulars(people));
      onChange([...selectedPeople, ...people]);
      setPinnedPeople([...sortByLabel(people), ...pinnedPeople]);
      draft.setText("");
    }
  }

  return (
    <>
      {/* The field is outside both lists, so it keeps the focus when one replaces the other. */}
      <PinnedHeader>
        <Row>
          <TextField
            multiline
            icon="person-add-outline"
            accessibilityLabel="Type or paste names"
            placeholder="Type or paste names"
            submitBehavior="submit"
            value={draft.text}
            onChangeText={draft.setText}
            onSubmitEditing={addEntries}
          />
          <Button label="Add" disabled={!canAdd} onPress={addEntries} />
        </Row>
        {draft.isTooLong && <Notice tone="error" message={TOO_LONG_MESSAGE} />}
        {excessCount > 0 && (
          <Notice
            tone="error"
            message={`${PLAYER_LIMIT_MESSAGE}. Untick ${formatCount(excessCount, "name")}.`}
          />
        )}
      </PinnedHeader>
      {hasText ? (
        <DraftList
          entries={draft.entries}
          onEdit={draft.editEntry}
          onClear={() => draft.setText("")}
        />
      ) : (
        <>
          <RegularList {...selection} pinnedPeople={pinnedPeople} />
          <PinnedFooter>{footer}</PinnedFooter>
        </>
      )}
    </>
  );
}
