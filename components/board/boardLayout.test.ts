import { SAMPLE_PEOPLE } from "@/test/sampleNames";

import { getBoardLayout } from "./boardLayout";

/** The content area of a 390×844 phone. */
const AREA = { width: 374, height: 695, fontScale: 1 };

function listLabels(playerCount: number) {
  return SAMPLE_PEOPLE.slice(0, playerCount).map((person) => person.label);
}

test.each([
  { playerCount: 40, expected: { columnCount: 2, fontSize: 17 } },
  { playerCount: 22, expected: { columnCount: 2, fontSize: 19 } },
  { playerCount: 10, expected: { columnCount: 1, fontSize: 34 } },
])("gives $playerCount players $expected", ({ playerCount, expected }) => {
  expect(getBoardLayout(listLabels(playerCount), AREA)).toMatchObject(expected);
});

test("keeps 16 pt text when the players do not fit", () => {
  expect(getBoardLayout(listLabels(40), { ...AREA, height: 400 }).fontSize).toBe(16);
});

test("uses one column of larger text for a system font scale of 2", () => {
  expect(getBoardLayout(listLabels(40), { ...AREA, fontScale: 2 })).toMatchObject({
    columnCount: 1,
    fontSize: 32,
  });
});
