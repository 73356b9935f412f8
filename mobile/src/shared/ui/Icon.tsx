import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { PaletteColor } from '../theme/palette';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactNode {
  const { palette } = useTheme();

  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
