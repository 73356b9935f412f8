import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LEAF_PATH } from '../theme/leaf';
import { useTheme } from '../theme/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { palette } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={palette.accent} />
      <Path d={LEAF_PATH} fill={palette.onAccent} />
    </Svg>
  );
}
