import { formatLabels } from "./format";

function formatNames(...labels: string[]) {
  return formatLabels(labels.map((label) => ({ label, gender: null })));
}

test("separates names with semicolons when one contains a comma", () => {
  expect(formatNames("Brill, Tova", "Imre Nagy", "Osk")).toBe("Brill, Tova; Imre Nagy and Osk");
});

test("isolates a right-to-left name from the sentence", () => {
  expect(formatNames("ليلى", "Osk")).toBe("\u200e\u2068ليلى\u2069 and Osk");
});
