import times from "lodash/times";

import { mergeRegulars } from "./regulars";

test("keeps a known gender when the name is used without one", () => {
  expect(
    mergeRegulars([{ label: "Tova", gender: "F" }], [{ label: "TOVA", gender: null }]),
  ).toEqual([{ label: "TOVA", gender: "F" }]);
});

test("drops the least recently used of 501 regulars", () => {
  const [first, , ...others] = times(501, (index) => ({ label: `Name ${index}`, gender: null }));
  const regulars = [first, { label: "Name 1", gender: null }, ...others.slice(0, -1)];

  expect(mergeRegulars(regulars, [others.at(-1)!, first])).toEqual([...others, first]);
});
