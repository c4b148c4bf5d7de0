/** One family per weight: Android falls back to the system font when `fontWeight` is set. */
export const FONT_REGULAR = 'PretendardJP-Regular';
export const FONT_BOLD = 'PretendardJP-Bold';

/** Every layout is tested up to this multiple of the default font size. */
export const MAX_FONT_SCALE = 2;

export interface TextPreset {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Large text grows less than body text, as it does in the system's own apps. */
  maxScale: number;
}

function definePreset(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxScale = MAX_FONT_SCALE,
): TextPreset {
  return { fontFamily, fontSize, lineHeight, maxScale };
}

export const TEXT_PRESETS = {
  lessonTitle: definePreset(FONT_BOLD, 38, 48, 1.2),
  screenTitle: definePreset(FONT_BOLD, 26, 34, 1.4),
  question: definePreset(FONT_BOLD, 24, 34, 1.5),
  example: definePreset(FONT_BOLD, 20, 28, 1.6),
  title: definePreset(FONT_BOLD, 17, 24, 1.75),
  default: definePreset(FONT_REGULAR, 15, 23),
  defaultBold: definePreset(FONT_BOLD, 15, 23),
  explanation: definePreset(FONT_REGULAR, 15, 26),
  secondary: definePreset(FONT_REGULAR, 13, 19),
  secondaryBold: definePreset(FONT_BOLD, 13, 19),
  chip: definePreset(FONT_BOLD, 12, 16),
  // Text in fixed bars and grids, such as five tabs or seven days across 320 dp.
  headerTitle: definePreset(FONT_BOLD, 17, 22, 1.2),
  stepLabel: definePreset(FONT_BOLD, 12, 16, 1.5),
  tabLabel: definePreset(FONT_BOLD, 11, 14, 1.3),
  gridLabel: definePreset(FONT_REGULAR, 14, 20, 1.5),
  gridLabelBold: definePreset(FONT_BOLD, 14, 20, 1.5),
  // In lesson text `lineHeight` is the height of the marker stroke; a row gap adds the leading.
  lessonBody: definePreset(FONT_REGULAR, 16, 24),
  lessonHeading: definePreset(FONT_BOLD, 17, 24),
  lessonAside: definePreset(FONT_REGULAR, 15, 23),
  tableCell: definePreset(FONT_REGULAR, 14, 21),
  tableLabel: definePreset(FONT_REGULAR, 13, 21),
  tableHeader: definePreset(FONT_BOLD, 13, 21),
};

export type TextPresetName = keyof typeof TEXT_PRESETS;
