import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { SPACING } from '../../theme/metrics';

/** A `ChipGroup` on one line that scrolls under the screen's margins. */
export function FilterChips<Value extends string>(props: ChipGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
