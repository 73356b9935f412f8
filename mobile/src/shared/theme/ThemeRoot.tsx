import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { AccentName } from './accents';
import type { ThemeMode } from './palette';
import { createTheme } from './theme';
import { useReducedMotion } from './useReducedMotion';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

interface ThemeRootProps extends PropsWithChildren {
  themeMode?: ThemeMode;
  accentName?: AccentName;
}

export function ThemeRoot({
  themeMode = 'system',
  accentName = 'green',
  children,
}: ThemeRootProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createTheme(colorScheme, accentName, isMotionReduced),
    [colorScheme, accentName, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
