import * as fc from "fast-check";
import compact from "lodash/compact";

import { PROPERTY_OPTIONS } from "@/test/arbitraries";
import samples from "@/test/fixtures/nameLists.json";

import { findEntryErrors, readNameList } from "./readNameList";

function readLabels(text: string, isSelected = true) {
  return readNameList(text)
    .filter((entry) => entry.isSelected === isSelected)
    .map((entry) => entry.label);
}

function filterSamples(fieldName: string) {
  return samples.filter((sample) => fieldName in sample);
}

test.each(filterSamples("expectedNames"))("selects the names: $name", ({ text, expectedNames }) => {
  expect(readLabels(text)).toEqual(expectedNames);
});

test.each(filterSamples("expectedUnselected"))("lists the other lines: $name", (sample) => {
  expect(readLabels(sample.text, false)).toEqual(sample.expectedUnselected);
});

test.each(filterSamples("expectedGenders"))("reads the genders: $name", (sample) => {
  expect(readNameList(sample.text).map((entry) => entry.gender)).toEqual(sample.expectedGenders);
});

test.each(filterSamples("expectedError"))("finds the error: $name", ({ text, expectedError }) => {
  expect(compact(findEntryErrors(readNameList(text), new Set()))).toEqual([expectedError]);
});

test.each([
  ["a title that starts with a time", "7:30pm Thursday\n1. Tova\n2. Osk"],
  ["a title that starts with a range", "7 - 9pm Thursday\n1. Tova\n2. Osk"],
  ["a title that starts with a number", "2 courts booked\n1. Tova\n2. Osk"],
  ["a title that starts with a date", "8. Januar\n1. Tova\n2. Osk"],
  ["bulleted details around numbers", "- Courts 3-4\n1. Tova\n2. Osk\n- Bring water"],
  ["a bold title", "*Thursday social*\n1. Tova\n2. Osk"],
  ["a bold title with emoji", "*🎾 Thursday social 🎾*\n1. Tova\n2. Osk"],
  ["the title Players", "Players\n1. Tova\n2. Osk\nReserves\n3. Bram"],
  ["numbers with no punctuation", "8 Jan social\n1 Tova\n2Osk\n3"],
  ["blank lines between items", "1. Tova\n\n2. Osk\n\nBring water"],
  ["a second list with no heading", "1. Tova\n2. Osk\n\n1. Bram"],
  ["commas after items", "1. Tova,\n2. Osk,"],
  ["numbers on one line", "1. Tova 2. Osk"],
  ["tabs after markers", "Thursday\n1.\tTova\n2.\tOsk\nWaiting\n1.\tBram"],
  ["keycaps from ten", "🔟 Tova\n1️⃣1️⃣ - Osk"],
  ["emoji bullets", "Thursday\n▪️Tova\n🔹 Osk 🇳🇴"],
  ["Arabic-Indic numbers", "١. Tova\n٢- Osk"],
  ["an Arabic comma", "Tova، Osk"],
  ["a title above plain lines", "Thursday 7pm, courts 3-4\nTova\nOsk"],
  ["a title on the same line", "Playing at 19:30: Tova, Osk"],
  ["a waiting list below plain lines", "Playing:\nTova\nOsk\nWaiting list:\nBram"],
  ["a stray tab", "Tova\t\nOsk"],
  ["one column with a header", "Autumn ladder\nName\nTova\nOsk"],
  ["cells with no header", "Autumn ladder\n1\tF\tTova\n2\tM\tOsk"],
  ["a last row without its empty cells", "Tova\tPaid\nOsk"],
  ["a text column before the names", "Paid;Player\nYes;Tova\nNo;Osk\nNo;"],
  ["a cell with a line break", 'Tova\t"late,\nmaybe"\nOsk\tpaid'],
  ["quoted cells", '"Name","Note"\n"Tova","late, maybe"\n"Osk",""'],
])("selects Tova and Osk from %s", (_name, text) => {
  expect(readLabels(text)).toEqual(["Tova", "Osk"]);
});

test("joins the columns of first and last names", () => {
  expect(readLabels("Last name\tFirst name\nBrill\tTova\nM\tOsk")).toEqual(["Tova Brill", "Osk M"]);
});

test("reads surnames first below a title", () => {
  expect(readLabels("Ladder\nBrill, Tova\nVarga, Osk\nNagy, Imre")).toEqual([
    "Brill, Tova",
    "Varga, Osk",
    "Nagy, Imre",
  ]);
});

test("keeps a delimiter inside a quoted name", () => {
  expect(readLabels('Name,Gender\n"Brill, Tova",F')).toEqual(["Brill, Tova"]);
});

test("returns only trimmed names that are not empty, for any text", () => {
  const unitArbitrary = fc.oneof(
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.string({ unit: "grapheme", maxLength: 3 }),
    fc.constantFrom(...'\n\r\t ,;:"*-•①\u200d\u2060\ud83c', "1.", "2", "(m)", "F", "Name", "🎾"),
  );

  fc.assert(
    fc.property(fc.string({ unit: unitArbitrary, size: "medium" }), (text) => {
      const labels = readNameList(text).map((entry) => entry.label);

      expect(labels.filter((label) => label === "" || label !== label.trim())).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
