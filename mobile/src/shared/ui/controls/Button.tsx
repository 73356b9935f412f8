import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Tappable } from './Tappable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import type { PaletteColor } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';

const VARIANT_COLORS = {
  filled: { background: 'accent', border: 'accent', label: 'onAccent' },
  outline: { background: 'surface', border: 'accent', label: 'accentText' },
  neutral: { background: 'surface', border: 'outline', label: 'text' },
  destructive: { background: 'surface', border: 'error', label: 'error' },
} satisfies Record<string, Record<string, PaletteColor>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** A multicolour alternative to `icon`. */
  logo?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  logo,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { palette } = useTheme();
  const labelVariant = useIsNarrowScreen() ? 'strongSmall' : 'strongBody';
  const isLargeText = useIsLargeText();
  const colors = VARIANT_COLORS[variant];

  return (
    <Tappable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: palette[colors.background], borderColor: palette[colors.border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={18} color={palette[colors.label]} />}
      {!isLoading && logo}
      {icon && !isLoading && !isLargeText && <Icon name={icon} size={18} color={colors.label} />}
      <AppText variant={labelVariant} color={colors.label} isCentered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
