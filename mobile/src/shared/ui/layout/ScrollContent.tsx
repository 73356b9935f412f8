import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column, with the screen margin and the bottom inset. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollContentProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
