import { getFirstGrapheme } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import { getAvatarColors } from '../theme/avatarColors';
import { useTheme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';

interface AvatarProps {
  name: string;
  size?: number;
}

/** Decorative initials, omitted on a narrow screen to leave their width to the name. */
export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const { backgroundColor, color } = getAvatarColors(name, useTheme().colorScheme);
  const initials = name.split(' ', 2).map(getFirstGrapheme).join('').toUpperCase();

  if (useIsNarrowScreen()) {
    return null;
  }

  return (
    <PaperAvatar.Text
      aria-hidden
      label={initials}
      size={size}
      color={color}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor }}
      labelStyle={{ fontFamily: FONT_FAMILIES.bold, fontSize: size * 0.35, lineHeight: size }}
    />
  );
}
