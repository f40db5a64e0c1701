// Lists the valid layouts lazily: who plays, then their teams, then the matchups. Every partial
// choice extends to a valid layout, so the work for each layout is small at any group size.
import type { Selection } from "../selection";
import type { Layout } from "./layout";
import type { SearchSpace } from "./searchSpace";

function* enumerateCombinations(items: number[], size: number): Generator<number[]> {
  if (size === 0) {
    yield [];
    return;
  }
  for (let index = 0; index + size <= items.length; index++) {
    for (const others of enumerateCombinations(items.slice(index + 1), size - 1)) {
      yield [items[index], ...others];
    }
  }
}

/** Yields each choice of playing players, as one list for each rest queue. */
function* enumeratePlayingIndexes(selections: Selection[]): Generator<number[][]> {
  if (selections.length === 0) {
    yield [];
    return;
  }
  const [{ requiredIndexes, tiedIndexes, openSlotCount }, ...otherSelections] = selections;
  for (const chosenIndexes of enumerateCombinations(tiedIndexes, openSlotCount)) {
    for (const otherQueues of enumeratePlayingIndexes(otherSelections)) {
      yield [[...requiredIndexes, ...chosenIndexes], ...otherQueues];
    }
  }
}

/** Yields each division of `items` into pairs whose second item satisfies `canBeSecond`. */
function* enumeratePairings<Item>(
  items: Item[],
  canBeSecond: (item: Item) => boolean = () => true,
): Generator<Item[][]> {
  if (items.length === 0) {
    yield [];
    return;
  }
  const [first, ...others] = items;
  for (const second of others.filter(canBeSecond)) {
    const remainingItems = others.filter((item) => item !== second);
    for (const pairs of enumeratePairings(remainingItems, canBeSecond)) {
      yield [[first, second], ...pairs];
    }
  }
}

function* enumerateTeams(space: SearchSpace, queues: number[][]): Generator<number[][]> {
  const playingIndexes = queues.flat();
  if (space.teamSize === 1) {
    yield playingIndexes.map((playerIndex) => [playerIndex]);
    return;
  }
  const fixedTeams = space.fixedPairs.filter((pair) =>
    pair.every((playerIndex) => playingIndexes.includes(playerIndex)),
  );
  const fixedIndexes = fixedTeams.flat();
  const freeIndexes = playingIndexes.filter((playerIndex) => !fixedIndexes.includes(playerIndex));
  // In Mixed Doubles the men come first in `freeIndexes`, and each takes a partner from the women.
  const lastQueue = queues[queues.length - 1];
  for (const teams of enumeratePairings(freeIndexes, (index) => lastQueue.includes(index))) {
    yield [...fixedTeams, ...teams];
  }
}

/** Yields one layout for each valid set of matchups, including the excluded sets. */
export function* enumerateLayouts(space: SearchSpace): Generator<Layout> {
  const tiedIndexes = space.queues.flatMap((queue) => queue.tiedIndexes);
  for (const queues of enumeratePlayingIndexes(space.queues)) {
    for (const teams of enumerateTeams(space, queues)) {
      for (const matchups of enumeratePairings(teams)) {
        const courtSlots = matchups.flat(2);
        yield [...courtSlots, ...tiedIndexes.filter((index) => !courtSlots.includes(index))];
      }
    }
  }
}
