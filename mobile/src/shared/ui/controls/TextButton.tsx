import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from './Tappable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { PaletteColor } from '../../theme/palette';
import { AppText } from '../AppText';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: PaletteColor;
}

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.button}>
      <AppText variant="strongSmall" color={color}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
