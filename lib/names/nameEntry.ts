import type { Gender } from "@/lib/pairing/types";

import { collapseSpaces } from "./names";

/** One candidate name from typed or pasted text. */
export interface NameEntry {
  label: string;
  gender: Gender | null;
  /** False for text that is probably no player's name, such as a title or a waiting list. */
  isSelected: boolean;
}

const MALE_PATTERN = /^(m|male|man)$/i;
const FEMALE_PATTERN = /^(f|w|female|woman)$/i;
const BRACKETED_GENDER_PATTERN = /[([{（【] ?(m|f|w|male|female|man|woman) ?[)\]}）】]/i;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

export function parseGender(text: string): Gender | null {
  if (MALE_PATTERN.test(text)) {
    return "M";
  }
  return FEMALE_PATTERN.test(text) ? "F" : null;
}

/** Returns `null` when `text` holds no name, as in an empty slot or a line of dashes. */
export function createNameEntry(
  text: string,
  isSelected: boolean,
  defaultGender: Gender | null = null,
): NameEntry | null {
  const genderMatch = BRACKETED_GENDER_PATTERN.exec(text);
  const label = collapseSpaces(genderMatch ? text.replace(genderMatch[0], " ") : text);
  const gender = genderMatch ? parseGender(genderMatch[1]) : defaultGender;
  return LETTER_OR_DIGIT_PATTERN.test(label) ? { label, gender, isSelected } : null;
}
