import { hasSplitPair } from "./fixedPairs";
import { hasSameMatchups, type Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

/** The search may visit any layout, but every layout that it returns has passed this check. */
export function isAllowedLayout(space: SearchSpace, layout: Layout): boolean {
  return (
    !hasSplitPair(space, layout) &&
    !space.excludedLayouts.some((excludedLayout) => hasSameMatchups(space, excludedLayout, layout))
  );
}
