import type { ReactElement } from "react";

import { GenderBadge } from "@/components/players/GenderBadge";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { FormList } from "@/components/ui/FormList";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TextField } from "@/components/ui/TextField";
import type { DraftEntry, EntryEdit } from "@/hooks/useNameDraft";
import { formatCount } from "@/utils/format";
import { NAME_ERROR_MESSAGES } from "@/utils/nameMessages";

/** A name with an error becomes a field, in which it can be corrected. */
function DraftRow({
  entry,
  onEdit,
}: {
  entry: DraftEntry;
  onEdit: (edit: EntryEdit) => void;
}): ReactElement {
  const { label, gender, isSelected, correction } = entry;
  // An unselected title may be too long for a name, but a duplicate needs its reason.
  const error = isSelected || entry.error === "duplicateName" ? entry.error : null;
  const isEditable = error !== null || correction !== undefined;
  return (
    <ListRow errorMessage={error && NAME_ERROR_MESSAGES[error]}>
      <Checkbox
        label={label}
        isLabelHidden={isEditable}
        isChecked={isSelected}
        onChange={(isChecked) => onEdit({ isSelected: isChecked })}
      />
      {isEditable && (
        <TextField
          accessibilityLabel="Corrected name"
          value={correction ?? label}
          onChangeText={(text) => onEdit({ correction: text })}
        />
      )}
      {gender && <GenderBadge gender={gender} />}
    </ListRow>
  );
}

interface DraftListProps {
  entries: DraftEntry[];
  onEdit: (key: string, edit: EntryEdit) => void;
  onClear: () => void;
}

/** The names read from typed or pasted text, before they are added. */
export function DraftList({ entries, onEdit, onClear }: DraftListProps): ReactElement {
  const selectedEntries = entries.filter((entry) => entry.isSelected);
  const errorCount = selectedEntries.filter((entry) => entry.error).length;
  return (
    <FormList
      data={entries}
      ListHeaderComponent={
        <Row isSpread>
          <SectionHeading title={`To add · ${selectedEntries.length}`} />
          {errorCount > 0 && (
            <AppText
              variant="small"
              tone="error"
            >{`${formatCount(errorCount, "name")} to fix below`}</AppText>
          )}
          <Button variant="text" label="Clear" onPress={onClear} />
        </Row>
      }
      renderItem={({ item }) => <DraftRow entry={item} onEdit={(edit) => onEdit(item.key, edit)} />}
    />
  );
}
