import type { RandomSource } from "../random";
import type { PairingRequest } from "../types";
import { createSlotScorer, type SlotScorer } from "./score";
import { createSearchSpace, type SearchSpace } from "./searchSpace";

/** The inputs of every stage of the search for one round. */
export interface SearchContext {
  space: SearchSpace;
  scoreSlot: SlotScorer;
  random: RandomSource;
}

export function createSearchContext(request: PairingRequest, random: RandomSource): SearchContext {
  const space = createSearchSpace(request);
  return { space, scoreSlot: createSlotScorer(request, space), random };
}
