import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { getCardSurface } from './Card';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export function GroupHeading({ title }: { title: string }): ReactNode {
  const { palette } = useTheme();

  return (
    <View style={[styles.capsule, getCardSurface(palette)]}>
      <AppText variant="caption" color="secondaryText" role="heading" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
  },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
