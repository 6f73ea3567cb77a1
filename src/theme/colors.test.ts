import { DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE } from "./colors";

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(textColors, backgrounds) {
  return textColors
    .flatMap((textColor) => backgrounds.map((background) => [textColor, background]))
    .filter((pair) => {
      const luminances = pair.map((color) => computeLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("in the %s palette", (_, palette) => {
  test.each(["brand", "accent", "correct", "incorrect", "warning"])(
    "text is readable on the %s tone",
    (toneName) => {
      const { text, tint, onBase, base } = palette[toneName];

      expect(
        listLowContrastPairs(
          [text, palette.text, palette.secondaryText],
          [tint, palette.card, palette.screen],
        ),
      ).toEqual([]);
      expect(listLowContrastPairs([onBase], [base])).toEqual([]);
    },
  );

  test("subject colours are readable on cards and screens", () => {
    expect(
      listLowContrastPairs(Object.values(palette.subjects), [palette.card, palette.screen]),
    ).toEqual([]);
  });
});

test("text is readable at both ends of the hero gradient", () => {
  expect(listLowContrastPairs([FIXED_COLORS.onHero], FIXED_COLORS.heroGradient)).toEqual([]);
});
