import minBy from "lodash/minBy";
import times from "lodash/times";

import { buildRequest, generateLineups } from "@/test/pairingRequests";

import { createNextRequest } from "../lineup";
import { createRandomSource } from "../random";
import { findInitialLayout } from "./initialLayout";
import { createRandomLayout } from "./randomLayouts";
import { scoreLayout } from "./score";
import { createSearchContext } from "./searchContext";

test.each([1, 2, 3, 4, 5])("returns the best of 200 random layouts with seed %i", (seed) => {
  const firstRequest = buildRequest({ playerCount: 26, courtCount: 6 });
  const request = generateLineups(firstRequest, 5, seed).reduce(createNextRequest, firstRequest);
  const { space, scoreSlot, random } = createSearchContext(request, createRandomSource(seed));
  const layouts = times(200, () => createRandomLayout(space, random));

  const initialLayout = findInitialLayout(createSearchContext(request, createRandomSource(seed)));

  expect(initialLayout).toEqual(minBy(layouts, (layout) => scoreLayout(scoreSlot, layout)));
});
