import { applyOpacity, LEVEL_TINT_OPACITY, LEVEL_TINTS, PALETTES, type ColorName } from './colors';

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_CONTRAST_RATIO = 4.5;

/** Lesson text is plain, secondary (table headers, wrong examples) or emphasized. */
const LESSON_TEXT: ColorName[] = ['text', 'textSecondary', 'primaryText'];

const TEXT_COLORS_BY_BACKGROUND: Partial<Record<ColorName, ColorName[]>> = {
  background: [...LESSON_TEXT, 'success', 'error'],
  surface: [...LESSON_TEXT, 'success', 'error', 'accent'],
  surfaceMuted: [...LESSON_TEXT, 'success'],
  accentSurface: [...LESSON_TEXT, 'accent', 'success'],
  successSurface: [...LESSON_TEXT, 'success'],
  errorSurface: [...LESSON_TEXT, 'error'],
  highlight: LESSON_TEXT,
  border: ['textSecondary'],
  primary: ['onPrimary'],
  primaryDeep: ['onPrimary'],
  badge: ['onPrimary'],
  onPrimary: ['primaryDeep'],
  text: ['surface'],
};

const TOKEN_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background]),
);

function parseColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
}

function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(first: number[], second: number[]): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the reference ratio 4.54 for #767676 on white', () => {
  expect(computeContrastRatio(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s theme', (_, colors) => {
  it.each(TOKEN_PAIRS)('has 4.5:1 for %s on %s', (textColor, background) => {
    const ratio = computeContrastRatio(
      parseColor(colors[textColor]),
      parseColor(colors[background]),
    );
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.entries(LEVEL_TINTS))(
    'has 4.5:1 for textSecondary on the %s card',
    (_level, tint) => {
      const background = parseColor(colors.surface).map(
        (channel, index) => channel + (parseColor(tint)[index] - channel) * LEVEL_TINT_OPACITY,
      );
      const ratio = computeContrastRatio(parseColor(colors.textSecondary), background);
      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

it('appends the opacity as a two-digit alpha channel', () => {
  expect([0, 0.2, 1].map((opacity) => applyOpacity('#3B6FE8', opacity))).toEqual([
    '#3B6FE800',
    '#3B6FE833',
    '#3B6FE8ff',
  ]);
});
