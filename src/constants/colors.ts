import type { Level } from '@/domain/types';

const light = {
  background: '#F0F4FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF4FF',
  border: '#DCE5F5',
  text: '#0C1C3C',
  textSecondary: '#526385',
  primary: '#3B6FE8',
  primaryText: '#2B5BD3',
  onPrimary: '#FFFFFF',
  success: '#127436',
  successSurface: '#E3F8EA',
  error: '#C92A35',
  errorSurface: '#FEECEC',
  accent: '#C2410C',
  accentSurface: '#FFF1E3',
  gold: '#F5B014',
  highlight: '#FFE873',
  primaryDeep: '#2B5BD3',
  badge: '#D12F3A',
  shadow: 'rgba(12, 28, 60, 0.07)',
  shadowStrong: 'rgba(12, 28, 60, 0.16)',
  backdrop: '#0C1C3C',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0D1424',
  surface: '#182238',
  surfaceMuted: '#212F4F',
  border: '#2B3A5C',
  text: '#EEF3FF',
  textSecondary: '#B2BFD8',
  primary: '#3B6FE8',
  primaryText: '#A3C0FF',
  onPrimary: '#FFFFFF',
  success: '#5FDC8F',
  successSurface: '#14372A',
  error: '#FF9AA0',
  errorSurface: '#41202A',
  accent: '#FFAE70',
  accentSurface: '#3D2A1C',
  gold: '#FBC334',
  highlight: '#5A4B08',
  primaryDeep: '#2B5BD3',
  badge: '#D12F3A',
  shadow: 'rgba(0, 0, 0, 0.2)',
  shadowStrong: 'rgba(0, 0, 0, 0.45)',
  backdrop: '#000000',
};

export const PALETTES = { light, dark };
export type ColorScheme = keyof typeof PALETTES;

export const LEVEL_TINTS: Record<Level, string> = {
  beginner: '#46B667',
  intermediate: '#3B6FE8',
  advanced: '#E84B78',
};

/** The strongest tint behind text: the top of a level card's gradient. */
export const LEVEL_TINT_OPACITY = 0.2;

export const CONFETTI_COLORS = ['#3B6FE8', '#FBC334', '#FF9DB8', '#46B667'];

/** Returns the six-digit `hexColor` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
