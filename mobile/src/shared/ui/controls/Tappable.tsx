import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useSinglePress } from './DoubleTapGuard';
import { useTheme } from '../../theme/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Calls `onPress` for both taps of a double tap, as a keypad requires. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Tappable({
  style,
  disabled,
  onPress,
  isRepeatable,
  ...pressableProps
}: TappableProps): ReactNode {
  const { isMotionReduced } = useTheme();
  const handleSinglePress = useSinglePress(onPress);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={isRepeatable ? onPress : handleSinglePress}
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
