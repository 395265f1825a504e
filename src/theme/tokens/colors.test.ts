import { COLORS, COVER_COLORS, getTones, ON_COVER_COLOR } from "./colors";

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(pairs) {
  return pairs.filter((pair) => {
    const [darker, lighter] = pair.map(getLuminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < MIN_CONTRAST_RATIO;
  });
}

describe.each(Object.entries(COLORS))("the %s theme", (name, colors) => {
  const tones = Object.values(getTones(name));

  it("has legible text colours on every plain background", () => {
    const backgrounds = [colors.background, colors.surface, colors.fill, colors.primaryTint];
    const pairs = [colors.text, colors.textSecondary, colors.primary, colors.error].flatMap(
      (text) => backgrounds.map((background) => [text, background]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it("has legible text on filled buttons", () => {
    const pairs = [
      [colors.onPrimary, colors.primary],
      [colors.onError, colors.error],
    ];
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it("has legible text in every tone", () => {
    expect(findLowContrastPairs(tones.map(({ text, fill }) => [text, fill]))).toEqual([]);
  });

  it("keeps highlighted and selected words legible", () => {
    const fills = [colors.selection, ...tones.map(({ fill }) => fill)];
    expect(findLowContrastPairs(fills.map((fill) => [colors.text, fill]))).toEqual([]);
  });
});

it("has a legible initial on every cover colour", () => {
  expect(findLowContrastPairs(COVER_COLORS.map((color) => [ON_COVER_COLOR, color]))).toEqual([]);
});
