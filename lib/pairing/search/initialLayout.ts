import { isAllowedLayout } from "./constraints";
import { enumerateLayouts } from "./enumeration";
import type { Layout } from "./layout";
import { createRandomLayout } from "./randomLayouts";
import { scoreLayout } from "./score";
import type { SearchContext } from "./searchContext";
import type { SearchSpace } from "./searchSpace";

const RANDOM_LAYOUT_COUNT = 200;

function findBestRandomLayout({ space, scoreSlot, random }: SearchContext): Layout | null {
  let bestLayout: Layout | null = null;
  let bestScore = Infinity;
  for (let count = 0; count < RANDOM_LAYOUT_COUNT && bestScore > 0; count++) {
    const layout = createRandomLayout(space, random);
    const score = scoreLayout(scoreSlot, layout, bestScore);
    if (score < bestScore && isAllowedLayout(space, layout)) {
      bestLayout = layout;
      bestScore = score;
    }
  }
  return bestLayout;
}

/** Reads at most one more layout than `space` excludes. */
function findFirstAllowedLayout(space: SearchSpace): Layout | null {
  for (const layout of enumerateLayouts(space)) {
    if (isAllowedLayout(space, layout)) {
      return layout;
    }
  }
  return null;
}

/**
 * Returns the best of the random layouts or, if all of them are excluded, any allowed layout.
 * `null` proves that no layout is allowed.
 */
export function findInitialLayout(context: SearchContext): Layout | null {
  return findBestRandomLayout(context) ?? findFirstAllowedLayout(context.space);
}
