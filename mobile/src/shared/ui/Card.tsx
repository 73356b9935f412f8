import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useTheme } from '../theme/theme';

/** The translucent fill and hairline border of cards, capsules and header buttons. */
export function getCardSurface(
  palette: Palette,
): Pick<ViewStyle, 'backgroundColor' | 'borderColor' | 'borderWidth'> {
  return { backgroundColor: palette.card, borderColor: palette.hairline, borderWidth: 1 };
}

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useTheme();
  // Android draws `elevation` through a translucent fill; `boxShadow` is clipped to the outside.
  const boxShadow = `0 6px 24px ${palette.shadow}`;

  return (
    <View {...viewProps} style={[styles.card, getCardSurface(palette), { boxShadow }, style]} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.lg },
});
