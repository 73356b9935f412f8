import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme as usePaperTheme,
} from 'react-native-paper';

import { ACCENT_COLORS, type AccentName } from './accents';
import { type ColorScheme, type Palette, PALETTES } from './palette';
import { FONT_FAMILIES } from './typography';

interface Theme extends MD3Theme {
  colorScheme: ColorScheme;
  palette: Palette;
  isMotionReduced: boolean;
}

function createPaperColors(palette: Palette): Partial<MD3Theme['colors']> {
  const { surface } = palette;
  return {
    primary: palette.accent,
    onPrimary: palette.onAccent,
    primaryContainer: palette.accentContainer,
    onPrimaryContainer: palette.accentText,
    background: palette.background,
    onBackground: palette.text,
    surface,
    onSurface: palette.text,
    surfaceVariant: palette.neutralContainer,
    onSurfaceVariant: palette.secondaryText,
    error: palette.error,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function createTheme(
  colorScheme: ColorScheme,
  accentName: AccentName,
  isMotionReduced: boolean,
): Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = { ...PALETTES[colorScheme], ...ACCENT_COLORS[accentName][colorScheme] };

  return {
    ...baseTheme,
    colorScheme,
    palette,
    isMotionReduced,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: { ...baseTheme.colors, ...createPaperColors(palette) },
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
  };
}

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
