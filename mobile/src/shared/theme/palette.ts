import { ACCENT_COLORS } from './accents';

export type ColorScheme = 'light' | 'dark';
export type ThemeMode = ColorScheme | 'system';

const LIGHT_PALETTE = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  card: 'rgba(255, 255, 255, 0.6)',
  hairline: 'rgba(16, 28, 54, 0.08)',
  input: 'rgba(255, 255, 255, 0.8)',
  outline: 'rgba(16, 28, 54, 0.2)',
  pressed: 'rgba(16, 28, 54, 0.07)',
  shadow: 'rgba(16, 28, 54, 0.08)',
  text: '#101C36',
  secondaryText: '#4A5A78',
  ...ACCENT_COLORS.green.light,
  onAccent: '#FFFFFF',
  success: '#166534',
  successContainer: '#E3F4E9',
  error: '#A82538',
  errorContainer: '#FDEBEE',
  info: '#2E5FBF',
  infoContainer: '#E9EFFC',
  warning: '#8A5705',
  warningContainer: '#FCF1D8',
  neutral: '#4A5A78',
  neutralContainer: '#E6EAF1',
};

export type Palette = typeof LIGHT_PALETTE;
export type PaletteColor = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0B1120',
  surface: '#162032',
  card: 'rgba(30, 41, 64, 0.6)',
  hairline: 'rgba(255, 255, 255, 0.13)',
  input: 'rgba(30, 41, 64, 0.8)',
  outline: 'rgba(255, 255, 255, 0.24)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  text: '#E6ECF6',
  secondaryText: '#9DACC4',
  ...ACCENT_COLORS.green.dark,
  onAccent: '#08161A',
  success: '#4ADE80',
  successContainer: '#14472A',
  error: '#FB8A8A',
  errorContainer: '#4F1B23',
  info: '#7FA9F0',
  infoContainer: '#1C2C4A',
  warning: '#FBBF24',
  warningContainer: '#41320F',
  neutral: '#B4C0D4',
  neutralContainer: '#2A3650',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** A semantic color role, with a foreground color and a container color in `Palette`. */
export type Tone = 'accent' | 'success' | 'error' | 'info' | 'warning' | 'neutral';

export function getToneColor(tone: Tone): PaletteColor {
  return tone === 'accent' ? 'accentText' : tone;
}

/** Shown through an image's transparent pixels, in both color schemes. */
export const IMAGE_BACKGROUND_COLOR = '#FFFFFF';
