import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View {...viewProps} style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} />
  );
}

export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';

  return (
    <Column
      {...stackProps}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]}
    />
  );
}
