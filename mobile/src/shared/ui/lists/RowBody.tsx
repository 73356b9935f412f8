import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { estimateMaxWordWidth } from '../../text/estimateMaxWordWidth';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Column, Row } from '../Stack';

const MIN_TEXT_WIDTH = 96;

interface RowBodyProps extends PropsWithChildren {
  /** The text in `children` whose words must not break. */
  title: string;
  /** Amounts, badges or a stepper. */
  values: ReactNode;
}

/**
 * Fills the middle of a `ListRow`. `values` are beside `children`, and move below them with large
 * text or if the longest word of `title` would not fit.
 */
export function RowBody({ title, values, children }: RowBodyProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(MIN_TEXT_WIDTH, estimateMaxWordWidth(title)) * fontScale;

  if (useIsLargeText() || !values) {
    return (
      <Column isFlexible>
        {children}
        {values && (
          <Row isWrapping style={styles.valuesBelow}>
            {values}
          </Row>
        )}
      </Column>
    );
  }

  return (
    <Row gap="md" isFlexible isWrapping style={styles.columns}>
      <Column style={[styles.text, { flexBasis }]}>{children}</Column>
      <Column gap="xs" style={styles.valuesBeside}>
        {values}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { justifyContent: 'flex-end', rowGap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  valuesBeside: { alignItems: 'flex-end' },
  valuesBelow: { marginTop: SPACING.xs, rowGap: SPACING.xs },
});
