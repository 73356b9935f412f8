import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from './theme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createTheme(colorScheme, isMotionReduced),
    [colorScheme, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
