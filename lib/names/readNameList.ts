import { convertChatMarkup, parseListLines, readMarkedList, splitInlineItems } from "./markedList";
import type { NameEntry } from "./nameEntry";
import { cleanText, findNameError, getNameKey, type NameError } from "./names";
import { readPlainList } from "./plainList";
import { findTableHeader, joinQuotedLines, readTable } from "./table";

const LINE_BREAK_PATTERN = /[\n\v\f\r\u2028\u2029]/;

/** Reads typed or pasted text. docs/names.md lists the forms that it accepts. */
export function readNameList(text: string): NameEntry[] {
  const lines = cleanText(convertChatMarkup(joinQuotedLines(text)))
    .split(LINE_BREAK_PATTERN)
    .filter((line) => line.trim() !== "")
    .flatMap(splitInlineItems);
  const trimmedLines = lines.map((line) => line.trim());
  const listLines = parseListLines(trimmedLines);
  const hasMarkers = listLines.some((line) => line.marker);
  // Above a marked list, a single "Name" cell is a title.
  const header = findTableHeader(lines, hasMarkers ? 2 : 1);

  // A tab after a marker, or at either end of a line, separates no cells.
  if (header || listLines.some((line) => line.text.includes("\t"))) {
    return readTable(lines, header);
  }
  return hasMarkers ? readMarkedList(listLines) : readPlainList(trimmedLines);
}

/** Returns the error of each entry. Of equal names, all but the first selected are duplicates. */
export function findEntryErrors(entries: NameEntry[], usedKeys: Set<string>): (NameError | null)[] {
  const seenKeys = new Set(usedKeys);
  return entries.map(({ label, isSelected }) => {
    const error = findNameError(label, seenKeys);
    if (isSelected) {
      seenKeys.add(getNameKey(label));
    }
    return error;
  });
}
