import { MAX_REGULAR_COUNT } from "@/constants/limits";
import { getNameKey } from "@/lib/names/names";

import type { Person } from "./schema";

/** Moves `people` to the end, keeps each known gender, and drops the least recently used. */
export function mergeRegulars(regulars: Person[], people: Person[]): Person[] {
  const regularByKey = new Map(regulars.map((regular) => [getNameKey(regular.label), regular]));
  for (const { label, gender } of people) {
    const key = getNameKey(label);
    const knownGender = regularByKey.get(key)?.gender ?? null;
    regularByKey.delete(key);
    regularByKey.set(key, { label, gender: gender ?? knownGender });
  }
  return [...regularByKey.values()].slice(-MAX_REGULAR_COUNT);
}

/** Completes a typed name with the spelling and the known gender of the matching regular. */
export function resolveRegular(regulars: Person[], { label, gender }: Person): Person {
  const key = getNameKey(label);
  const regular = regulars.find((candidate) => getNameKey(candidate.label) === key);
  return { label: regular?.label ?? label, gender: gender ?? regular?.gender ?? null };
}
