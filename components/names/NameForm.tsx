import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TextField } from "@/components/ui/TextField";
import { useUnsavedTextDialog } from "@/hooks/useUnsavedTextDialog";
import { normalizeName, type NameError } from "@/lib/names/names";
import { NAME_ERROR_MESSAGES } from "@/utils/nameMessages";

interface NameFormProps {
  savedName: string;
  /** The name that an empty field stands for. */
  defaultName?: string;
  findError: (name: string) => NameError | null;
  onSave: (name: string) => void;
}

export function NameForm({
  savedName,
  defaultName = "",
  findError,
  onSave,
}: NameFormProps): ReactElement {
  const [text, setText] = useState(savedName === defaultName ? "" : savedName);
  const name = normalizeName(text) || defaultName;
  const error = findError(name);
  const canSave = name !== savedName && error === null;

  function saveName(): void {
    if (canSave) {
      onSave(name);
    }
  }

  useUnsavedTextDialog(name !== savedName, canSave ? saveName : undefined);

  return (
    <>
      <SectionHeading title="Name" />
      <Row>
        <TextField
          accessibilityLabel="Name"
          placeholder={defaultName}
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveName}
        />
        <Button label="Save" disabled={!canSave} onPress={saveName} />
      </Row>
      <Notice tone="error" message={error && NAME_ERROR_MESSAGES[error]} />
    </>
  );
}
