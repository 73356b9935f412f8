import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntranceAnimation } from './EntranceAnimation';
import { LeafBackground } from './LeafBackground';
import { RemainingInsets } from './RemainingInsets';
import { SPACING } from '../../theme/metrics';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Fixed below the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LeafBackground />
      {header}
      <RemainingInsets isBottomConsumed={Boolean(footer)}>
        <EntranceAnimation>{children}</EntranceAnimation>
      </RemainingInsets>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
