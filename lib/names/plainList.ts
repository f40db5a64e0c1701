// Reads names that are separated only by line breaks, commas or semicolons.
import compact from "lodash/compact";

import { createNameEntry, type NameEntry } from "./nameEntry";

const SEPARATOR_PATTERN = /[,;、，；،؛]/;
const SURNAME_FIRST_PATTERN = /^[^,;]+,[^,;]+$/;
const MIN_SURNAME_FIRST_LINE_COUNT = 3;
/** A line that ends with a colon, holds a time of day, or is "Players" or "Names". */
const TITLE_PATTERN = /[:：]$|\d ?[ap]m\b|\d:\d\d|^(players|names)$/i;
const WAITING_LIST_PATTERN = /^(waiting|wait(ing)? ?list|reserves|候补)[:：]?$/i;
/** The colon in "Playing tonight: Tova, Osk". */
const INLINE_TITLE_PATTERN = /^(.*[:：])(?!\d)(.+)$/;

export function readPlainList(trimmedLines: string[]): NameEntry[] {
  const lines = trimmedLines
    .flatMap((line) => INLINE_TITLE_PATTERN.exec(line)?.slice(1) ?? line)
    .map((text) => ({ text, isTitle: TITLE_PATTERN.test(text) }));
  const nameLines = lines.filter(
    (line, index) => !line.isTitle && (index > 0 || line.text.includes(",")),
  );
  const isSurnameFirst =
    nameLines.length >= MIN_SURNAME_FIRST_LINE_COUNT &&
    nameLines.every((line) => SURNAME_FIRST_PATTERN.test(line.text));
  if (isSurnameFirst) {
    return compact(
      lines.map(({ text, isTitle }) => createNameEntry(text, !isTitle && text.includes(","))),
    );
  }
  const waitingListIndex = lines.findIndex((line) => WAITING_LIST_PATTERN.test(line.text));

  return compact(
    lines.flatMap(({ text, isTitle }, index) => {
      const isWaiting = waitingListIndex !== -1 && index >= waitingListIndex;
      const names = isTitle ? [text] : text.split(SEPARATOR_PATTERN);
      return names.map((name) => createNameEntry(name, !isTitle && !isWaiting));
    }),
  );
}
