import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getCardSurface } from '../Card';

interface CardSegmentProps extends PropsWithChildren {
  index: number;
  rowCount: number;
}

/** One row's part of a card, so that the rows of a virtualized list appear as a single card. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps): ReactNode {
  const { palette } = useTheme();

  return (
    <View
      style={[
        getCardSurface(palette),
        index === 0 ? styles.first : { borderTopWidth: 0 },
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },

  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
