import { DARK_THEME, LIGHT_THEME } from "./theme";

/** WCAG relative luminance of a "#rrggbb" colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("the %s theme", (_name, theme) => {
  test("gives each tone its own text colour", () => {
    const colors = Object.values(theme.tones).map((tone) => tone.text);

    expect(new Set(colors).size).toBe(colors.length);
  });

  test.each(Object.entries(theme.tones))(
    "gives %s text a contrast of at least 4.5",
    (_tone, { fill, text }) => {
      const ratios = [fill, theme.card, theme.background].map((surface) =>
        getContrastRatio(text, surface),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
