import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { NameError } from "@/lib/names/names";
import type { Person } from "@/lib/session/schema";

import { formatLabels, formatPlayerCount } from "./format";

const MAX_LISTED_NAME_COUNT = 3;

export const NAME_ERROR_MESSAGES: Record<NameError, string> = {
  emptyName: "Enter a name.",
  nameTooLong: `Shorten this name to ${MAX_NAME_LENGTH} characters.`,
  reservedName: "P and a number is how unnamed players are shown. Choose another name.",
  duplicateName: "This name is already on the list. If it is someone else, add an initial.",
};

export function formatUnknownGenderMessage(people: Person[]): string | null {
  const unknownPeople = people.filter((person) => person.gender === null);
  const count = unknownPeople.length;
  const subject =
    count > MAX_LISTED_NAME_COUNT ? formatPlayerCount(count) : formatLabels(unknownPeople);
  return count === 0 ? null : `Choose man or woman for ${subject} in the list of names.`;
}
