import { isAllowedLayout } from "./constraints";
import { hasSameMatchups, type Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

interface PoolEntry {
  layout: Layout;
  score: number;
}

/** The best allowed layouts that a search has visited, each with different matchups. */
export interface LayoutPool {
  space: SearchSpace;
  capacity: number;
  /** Lowest score first. */
  entries: PoolEntry[];
  /** The highest score that can enter. Negative once the pool is full of layouts that score 0. */
  maxScore: number;
}

/** Adds a copy of `layout` if it is allowed, new and among the best. */
export function addLayout(pool: LayoutPool, layout: Layout, score: number): void {
  const { space, entries, capacity } = pool;
  if (
    score > pool.maxScore ||
    entries.some(
      (entry) => entry.score === score && hasSameMatchups(space, entry.layout, layout),
    ) ||
    !isAllowedLayout(space, layout)
  ) {
    return;
  }
  const insertionIndex = entries.filter((entry) => entry.score <= score).length;
  entries.splice(insertionIndex, 0, { layout: layout.slice(), score });
  if (entries.length > capacity) {
    entries.pop();
  }
  if (entries.length === capacity) {
    pool.maxScore = entries[capacity - 1].score - 1;
  }
}

/** Returns a pool that holds `layout` and never admits a layout with a higher `score`. */
export function createLayoutPool(
  space: SearchSpace,
  capacity: number,
  layout: Layout,
  score: number,
): LayoutPool {
  const pool: LayoutPool = { space, capacity, entries: [], maxScore: score };
  addLayout(pool, layout, score);
  return pool;
}
