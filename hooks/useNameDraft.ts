import { useMemo, useState } from "react";

import { MAX_NAME_LIST_LENGTH } from "@/constants/limits";
import type { NameEntry } from "@/lib/names/nameEntry";
import { getNameKey, normalizeName, type NameError } from "@/lib/names/names";
import { findEntryErrors, readNameList } from "@/lib/names/readNameList";

export interface EntryEdit {
  isSelected?: boolean;
  /** The text typed in the row, which replaces the name that was read. */
  correction?: string;
}

export interface DraftEntry extends NameEntry {
  /** Unchanged by edits to other parts of the text. */
  key: string;
  correction?: string;
  error: NameError | null;
}

interface NameDraft {
  text: string;
  isTooLong: boolean;
  entries: DraftEntry[];
  setText: (text: string) => void;
  editEntry: (key: string, edit: EntryEdit) => void;
}

function readKeyedEntries(text: string): (NameEntry & { key: string })[] {
  const countByLabel = new Map<string, number>();
  return readNameList(text).map((entry) => {
    const count = (countByLabel.get(entry.label) ?? 0) + 1;
    countByLabel.set(entry.label, count);
    return { ...entry, key: `${count}:${entry.label}` };
  });
}

/** Typed or pasted text that has not been added yet. A name in `usedKeys` starts unselected. */
export function useNameDraft(usedKeys: Set<string>): NameDraft {
  const [text, setText] = useState("");
  const [editByKey, setEditByKey] = useState<Record<string, EntryEdit | undefined>>({});
  const isTooLong = text.length > MAX_NAME_LIST_LENGTH;
  const readEntries = useMemo(() => (isTooLong ? [] : readKeyedEntries(text)), [text, isTooLong]);

  const editedEntries = readEntries.map((entry) => {
    const { correction, isSelected } = editByKey[entry.key] ?? {};
    const label = correction === undefined ? entry.label : normalizeName(correction);
    const isSelectedByDefault = entry.isSelected && !usedKeys.has(getNameKey(label));
    return { ...entry, label, correction, isSelected: isSelected ?? isSelectedByDefault };
  });
  const errors = findEntryErrors(editedEntries, usedKeys);

  return {
    text,
    isTooLong,
    entries: editedEntries.map((entry, index) => ({ ...entry, error: errors[index] })),
    setText: (newText) => {
      setText(newText);
      if (newText === "") {
        setEditByKey({});
      }
    },
    editEntry: (key, edit) =>
      setEditByKey((edits) => ({ ...edits, [key]: { ...edits[key], ...edit } })),
  };
}
