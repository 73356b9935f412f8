import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** Two buttons of equal width. They stack when a label does not fit in half of the row. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

// Padding separates the buttons, because a gap cannot be subtracted from a percentage.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
