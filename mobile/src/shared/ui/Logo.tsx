import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const BLADE_PATH =
  'M50 13C30 13 16 22 16 37c0 3.2.8 6 2.3 8.2C23 36 30 29.5 39 25.5 31 31.5 25.5 38.5 21.5 48.3 24 50 27 51 30.5 51 44.5 51 51.5 36 50 13Z';

export function Logo({ size }: { size: number }): ReactNode {
  const { palette } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={palette.accent} />
      <Path d={BLADE_PATH} fill={palette.onAccent} />
      <Path d="M20 46.5 16.5 53" stroke={palette.onAccent} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
