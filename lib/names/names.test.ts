import { collectNameKeys, filterByLabel, findNameError, normalizeName, sortByLabel } from "./names";

function createItems(...labels: string[]) {
  return labels.map((label) => ({ label }));
}

test.each([
  ["", "emptyName"],
  ["𠮷".repeat(40), null],
  ["n".repeat(41), "nameTooLong"],
  ["p17", "reservedName"],
  ["STRAUSS", "duplicateName"],
])("finds in %j the error %s", (name, expectedError) => {
  expect(findNameError(name, collectNameKeys(createItems("Strauß")))).toBe(expectedError);
});

test("keeps a joiner inside a word and removes one outside", () => {
  expect(normalizeName("\u200cعلی\u200cرضا\u200d ")).toBe("علی\u200cرضا");
});

test("sorts from A to Z, with P2 before P10", () => {
  expect(sortByLabel(createItems("Zed", "P10", "émile", "P2", "Ana"))).toEqual(
    createItems("Ana", "émile", "P2", "P10", "Zed"),
  );
});

test.each([
  ["ZELIE", "Zélie"],
  ["aydin", "Lale Aydın"],
  ["soren", "Søren"],
  [" nguyen ", "Nguyễn"],
])("finds %j in %j", (query, expectedLabel) => {
  const items = createItems("Zélie", "Lale Aydın", "Søren", "Nguyễn");

  expect(filterByLabel(items, query)).toEqual(createItems(expectedLabel));
});
