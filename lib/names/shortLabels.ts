// Shortens labels to fit one line, without making any two the same.
import countBy from "lodash/countBy";
import sumBy from "lodash/sumBy";
import takeWhile from "lodash/takeWhile";
import uniq from "lodash/uniq";

const ELLIPSIS = "…";
/** The fraction of the width that the end of a label gets when its middle is omitted. */
const SUFFIX_WIDTH_FRACTION = 0.4;

/** Approximate advance widths in a bold system font, in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\u2e80-\uffff…]/, 1],
  [/[mwMW]/, 0.9],
  [/[ .,'’ijlI]/, 0.3],
  [/[-frt]/, 0.4],
  [/\p{Lu}/u, 0.7],
];
const DEFAULT_CHARACTER_WIDTH = 0.6;

/** Keeps each combining mark with its base character. Hermes has no `Intl.Segmenter`. */
function splitCharacters(text: string): string[] {
  return text.match(/\P{M}\p{M}*/gu) ?? [];
}

function getCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** In em. */
export function estimateTextWidth(text: string): number {
  return sumBy(splitCharacters(text), getCharacterWidth);
}

function takeCharacters(characters: string[], maxWidth: number): string[] {
  let width = 0;
  return takeWhile(characters, (character) => {
    width += getCharacterWidth(character);
    return width <= maxWidth;
  });
}

function omitMiddle(label: string, maxWidth: number, suffixWidth: number): string {
  const characters = splitCharacters(label);
  const prefix = takeCharacters(characters, maxWidth - suffixWidth - getCharacterWidth(ELLIPSIS));
  const suffix = takeCharacters([...characters].reverse(), suffixWidth).reverse();
  return prefix.join("").trimEnd() + ELLIPSIS + suffix.join("").trimStart();
}

/** The forms of `label`, most readable first. */
function listForms(label: string, maxWidth: number): string[] {
  const words = label.split(" ");
  const [initial] = splitCharacters(words[words.length - 1]);
  const hasInitial = words.length > 1 && /^\p{Lu}/u.test(initial);
  return uniq([
    label,
    ...(hasInitial ? [`${words[0]} ${initial}.`] : []),
    omitMiddle(label, maxWidth, 0),
    omitMiddle(label, maxWidth, maxWidth * SUFFIX_WIDTH_FRACTION),
  ]);
}

/**
 * Returns, for each label, its first form that fits `maxWidth` (in em) and is a form of no other
 * label. A label that has no such form is returned whole.
 */
export function shortenLabels(labels: string[], maxWidth: number): string[] {
  const formsByLabel = labels.map((label) => listForms(label, maxWidth));
  const labelCountByForm = countBy(formsByLabel.flat());
  return formsByLabel.map(
    (forms) =>
      forms.find((form) => labelCountByForm[form] === 1 && estimateTextWidth(form) <= maxWidth) ??
      forms[0],
  );
}
