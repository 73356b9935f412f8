import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { palette } = useTheme();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.outline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: RADIUS.capsule },
});
