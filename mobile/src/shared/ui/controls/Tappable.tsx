import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme/theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Tappable({ style, disabled, ...pressableProps }: TappableProps): ReactNode {
  const { isMotionReduced } = useTheme();

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        disabled && styles.disabled,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.96 }] },
});
