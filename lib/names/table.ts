// Reads cells from a spreadsheet.
import compact from "lodash/compact";

import { createNameEntry, parseGender, type NameEntry } from "./nameEntry";

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  nameColumnIndex: number;
  /** -1 when there is no such column. */
  surnameColumnIndex: number;
}

const DELIMITERS = ["\t", ";", ",", "|"];
const HEADER_WORD_PATTERN = /name|player/i;
const NAME_HEADER_PATTERN = /^(name|player|(player|full|first) name)$/i;
const SURNAME_HEADER_PATTERN = /^(surname|last name)$/i;
const LETTER_PATTERN = /\p{L}/u;

/** A spreadsheet quotes a cell that holds a line break, which does not end its row. */
export function joinQuotedLines(text: string): string {
  return text.replace(/(?:^|[\t,;])"[^"]*"(?=[\t,;]|$)/gm, (cell) => cell.replace(/[\r\n]+/g, " "));
}

/** A delimiter inside double quotes is text, and so is a doubled quote. */
function splitCells(line: string, delimiter: string): string[] {
  const cellPattern = new RegExp(
    `[${delimiter}](?: *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    "g",
  );
  return Array.from((delimiter + line).matchAll(cellPattern), ([, quotedText, text]) =>
    (text ?? quotedText.replaceAll('""', '"')).trim(),
  );
}

export function findTableHeader(lines: string[], minCellCount: number): TableHeader | null {
  for (const [lineIndex, line] of lines.entries()) {
    if (HEADER_WORD_PATTERN.test(line)) {
      const delimiter = DELIMITERS.find((candidate) => line.includes(candidate)) ?? "\t";
      const cells = splitCells(line, delimiter);
      // "Players" alone is more often the title of a list than the header of a column.
      const nameColumnIndex = cells.findIndex((cell) =>
        NAME_HEADER_PATTERN.test(cells.length > 1 ? cell.replace(/s$/i, "") : cell),
      );
      if (nameColumnIndex !== -1 && cells.length >= minCellCount) {
        const surnameColumnIndex = cells.findIndex((cell) => SURNAME_HEADER_PATTERN.test(cell));
        return { lineIndex, delimiter, nameColumnIndex, surnameColumnIndex };
      }
    }
  }
  return null;
}

function readRow(
  cells: string[],
  header: TableHeader | null,
  isSelected: boolean,
): NameEntry | null {
  if (header && cells[header.nameColumnIndex] === "") {
    return null;
  }
  const name = cells
    .slice(header?.nameColumnIndex)
    .find((cell) => LETTER_PATTERN.test(cell) && parseGender(cell) === null);
  const surname = header && cells[header.surnameColumnIndex];
  const genders = cells.filter((cell) => cell !== surname).map(parseGender);
  return createNameEntry(compact([name, surname]).join(" "), isSelected, compact(genders)[0]);
}

/** Without a header, the lines before the first row of cells are unselected. */
export function readTable(lines: string[], header: TableHeader | null): NameEntry[] {
  const rows = lines
    .slice(header ? header.lineIndex + 1 : 0)
    .map((line) => splitCells(line, header?.delimiter ?? "\t"));
  const firstIndex = header ? 0 : rows.findIndex((cells) => cells.length > 1);
  return compact(rows.map((cells, index) => readRow(cells, header, index >= firstIndex)));
}
