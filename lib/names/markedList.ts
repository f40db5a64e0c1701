// Reads numbered and bulleted lines, as in a sign-up list from a chat.
import compact from "lodash/compact";
import takeWhile from "lodash/takeWhile";

import { createNameEntry, type NameEntry } from "./nameEntry";

export interface ListLine {
  /** The line without its marker. */
  text: string;
  marker: "number" | "bullet" | null;
  /** `NaN` for a bullet, and for digits other than 0–9. */
  itemNumber: number;
}

/** "1.", "2)", "3 -", "(4)" or "5、". A following digit makes it a time or a range, such as 7:30. */
const NUMBER_MARKER_PATTERN =
  /^[(（[#]?(\p{Nd}{1,3}) ?[-–—.．。)）\]:：、,，]+(?![-–—.)]| ?\p{Nd})/u;
const CIRCLED_NUMBER_PATTERN = /^([①-⒛㉑-㉟㊱-㊿❶-➓])[.．、]?/;
const BULLET_PATTERN = /^(?:[-–—*+>•·●○◦‣⁃・■□◆◇►➤→✓☐]+(?: \[[ x]\])?)/;
const BARE_NUMBER_PATTERN = /^#?(\d{1,3})(?![\d.:/-])/;

/**
 * Replaces the markers that are emoji, which `cleanText` would remove, and unwraps *bold text*,
 * whose asterisk is not a bullet.
 */
export function convertChatMarkup(text: string): string {
  return text
    .replace(/\*\*?([^\s*][^*\r\n]*)\*\*?/g, "$1")
    .replace(/🔟/g, "1\u20e30\u20e3")
    .replace(/(?:\d\ufe0f?\u20e3)+ ?[-–.)]?/g, (keycaps) => `${keycaps.replace(/\D/g, "")}.`)
    .replace(/^ *(?:[▪▫◾◽◼◻▶➡]|🔹|🔸)/gm, "•");
}

/** Splits "1. Tova 2. Osk" into one line for each item. */
export function splitInlineItems(line: string): string[] {
  return /^ *1[.)]/.test(line) ? line.trim().split(/ (?=\d{1,2}[.)] ?\p{L})/u) : [line];
}

function parseBareNumber(line: string = ""): number {
  return Number(BARE_NUMBER_PATTERN.exec(line)?.[1]);
}

/** A number with no punctuation is a marker only in a sequence, unlike "2 courts booked". */
function matchBareNumber(lines: string[], index: number): RegExpExecArray | null {
  const match = BARE_NUMBER_PATTERN.exec(lines[index]);
  const isInSequence =
    match !== null &&
    (parseBareNumber(lines[index - 1]) === Number(match[1]) - 1 ||
      parseBareNumber(lines[index + 1]) === Number(match[1]) + 1);
  return isInSequence ? match : null;
}

/** @param lines Trimmed and not blank. */
export function parseListLines(lines: string[]): ListLine[] {
  return lines.map((line, index) => {
    const match =
      NUMBER_MARKER_PATTERN.exec(line) ??
      CIRCLED_NUMBER_PATTERN.exec(line) ??
      BULLET_PATTERN.exec(line) ??
      matchBareNumber(lines, index);
    return {
      text: line.slice(match?.[0].length).trim(),
      marker: match && (match[1] ? "number" : "bullet"),
      itemNumber: Number(match?.[1]?.normalize("NFKC")),
    };
  });
}

/** The first marked line, or a "1." that directly follows marked lines such as "8. January". */
function findStartIndex(lines: ListLine[]): number {
  const firstIndex = lines.findIndex((line) => line.marker);
  const markedLines = takeWhile(lines.slice(firstIndex), (line) => line.marker);
  return (
    firstIndex +
    Math.max(
      0,
      markedLines.findIndex((line) => line.itemNumber === 1),
    )
  );
}

/** Selects the first run of lines with one type of marker. A restart from 1 also ends it. */
export function readMarkedList(lines: ListLine[]): NameEntry[] {
  const startIndex = findStartIndex(lines);
  const endIndex = lines.findIndex(
    ({ marker, itemNumber }, index) =>
      index > startIndex &&
      (marker !== lines[startIndex].marker ||
        (itemNumber === 1 && lines[index - 1].itemNumber > 1)),
  );
  return compact(
    lines.map(({ text }, index) =>
      createNameEntry(
        text.replace(/[,;，、]$/, ""),
        index >= startIndex && (endIndex === -1 || index < endIndex),
      ),
    ),
  );
}
