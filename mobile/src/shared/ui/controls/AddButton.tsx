import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { useSinglePress } from './DoubleTapGuard';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export const ADD_BUTTON_SIZE = 60;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  const { palette } = useTheme();
  const handlePress = useSinglePress(onPress);

  return (
    <FAB
      icon="add"
      accessibilityLabel={label}
      onPress={handlePress}
      customSize={ADD_BUTTON_SIZE}
      color={palette.onAccent}
      style={[styles.button, { backgroundColor: palette.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
});
