import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Card } from '../Card';

/** A card of a few rows with dividers between them. A long list uses `CardSegment`. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  const { palette } = useTheme();

  return (
    <Card style={styles.panel}>
      <View style={styles.rows}>
        {Children.map(
          children,
          (row) =>
            row && <View style={[styles.row, { borderColor: palette.hairline }]}>{row}</View>,
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  // The negative margin moves the first row's divider outside the clipped area.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1 },
});
