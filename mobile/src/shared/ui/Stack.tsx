import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof GAP_STYLES;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View {...viewProps} style={[gap && GAP_STYLES[gap], isFlexible && styles.flexible, style]} />
  );
}

export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column {...stackProps} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const GAP_STYLES = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
