import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { PaletteColor } from '../theme/palette';
import { useTheme } from '../theme/theme';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  type TextVariant,
  TYPOGRAPHY,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  const textAlign = isCentered ? 'center' : 'left';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: palette[color], textAlign }, style]}
    />
  );
}
