// The rules for one name.
import deburr from "lodash/deburr";

import { MAX_NAME_LENGTH } from "@/constants/limits";

export type NameError = "emptyName" | "nameTooLong" | "reservedName" | "duplicateName";

const EMOJI_PATTERN =
  /(?:[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\ufe0f?\u200d?)+/gu;
/** Excludes white space and the two joiners, which Persian and Indic scripts use inside words. */
const INVISIBLE_PATTERN =
  /(?![\t-\r\u200c\u200d])[\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cs}\u20e3\u2800\ufffc]/gu;
const JOINER_PATTERN = /[\u200c\u200d]+/g;
const WORD_CHARACTER_PAIR_PATTERN = /^[\p{L}\p{M}]{2}$/u;
const AUTOMATIC_LABEL_PATTERN = /^P\d+$/i;

const collator = new Intl.Collator(undefined, { numeric: true });

function removeJoinerOutsideWord(joiners: string, offset: number, text: string): string {
  const neighbours = text.charAt(offset - 1) + text.charAt(offset + joiners.length);
  return WORD_CHARACTER_PAIR_PATTERN.test(neighbours) ? joiners : "";
}

/** Removes emoji and invisible characters, and normalises to NFC. Keeps tabs and line breaks. */
export function cleanText(text: string): string {
  return text
    .replace(EMOJI_PATTERN, " ")
    .replace(INVISIBLE_PATTERN, "")
    .replace(JOINER_PATTERN, removeJoinerOutsideWord)
    .normalize("NFC");
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function normalizeName(text: string): string {
  return collapseSpaces(cleanText(text));
}

/** Equal for names that differ only in case. Upper case comes first, to equate "ß" and "SS". */
export function getNameKey(name: string): string {
  return name.toUpperCase().toLowerCase();
}

/** Equal for names that differ only in case and accents. */
function getSearchKey(name: string): string {
  return deburr(
    getNameKey(name)
      .normalize("NFKD")
      .replace(/\p{Mn}/gu, ""),
  );
}

/** @param usedKeys The `getNameKey` of each name from which `name` must differ. */
export function findNameError(name: string, usedKeys: Set<string>): NameError | null {
  if (name === "") {
    return "emptyName";
  }
  if (name.length > MAX_NAME_LENGTH && [...name].length > MAX_NAME_LENGTH) {
    return "nameTooLong";
  }
  if (AUTOMATIC_LABEL_PATTERN.test(name)) {
    return "reservedName";
  }
  return usedKeys.has(getNameKey(name)) ? "duplicateName" : null;
}

export function collectNameKeys(items: { label: string }[]): Set<string> {
  return new Set(items.map(({ label }) => getNameKey(label)));
}

/** From A to Z, with P2 before P10. */
export function sortByLabel<Item extends { label: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => collator.compare(first.label, second.label));
}

export function filterByLabel<Item extends { label: string }>(
  items: Item[],
  query: string,
): Item[] {
  const queryKey = getSearchKey(normalizeName(query));
  return items.filter(({ label }) => getSearchKey(label).includes(queryKey));
}
