import * as fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/test/arbitraries";

import { shortenLabels } from "./shortLabels";

test.each([
  ["keeps a label that fits", ["Tova Brill"], ["Tova Brill"]],
  ["reduces a surname to its initial", ["Tova Featherstonehaugh"], ["Tova F."]],
  ["truncates a single word", ["Featherstonehaugh"], ["Featherston…"]],
  [
    "keeps the endings of labels that start alike",
    ["Tova Featherstone-Brill", "Tova Featherstone-Varga"],
    ["Tova F…e-Brill", "Tova F…Varga"],
  ],
])("%s", (_name, labels, expectedLabels) => {
  expect(shortenLabels(labels, 7.5)).toEqual(expectedLabels);
});

test("never makes two labels the same", () => {
  const labelArbitrary = fc
    .array(fc.constantFrom("Ana", "Anastasia", "B", "B.", "Brill", "…"), { minLength: 1 })
    .map((words) => words.join(" "));

  fc.assert(
    fc.property(
      fc.uniqueArray(labelArbitrary, { minLength: 20 }),
      fc.nat(12),
      (labels, maxWidth) => {
        expect(new Set(shortenLabels(labels, maxWidth)).size).toBe(labels.length);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
