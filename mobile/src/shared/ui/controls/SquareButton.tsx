import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from './Tappable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getCardSurface } from '../Card';
import { Icon, type IconName } from '../Icon';

interface SquareButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function SquareButton({ icon, label, onPress }: SquareButtonProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, getCardSurface(palette)]}>
      <Icon name={icon} size={22} color="text" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.panel,
  },
});
