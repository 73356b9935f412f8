import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Stack';

/** Two buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row isWrapping>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
