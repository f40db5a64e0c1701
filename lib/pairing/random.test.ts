import times from "lodash/times";

import { createRandomSource, getRandomIndex } from "./random";

test("varies the first output with the seed", () => {
  const firstIndexes = times(40, (seed) => getRandomIndex(4, createRandomSource(seed)));

  expect(new Set(firstIndexes)).toEqual(new Set([0, 1, 2, 3]));
});
