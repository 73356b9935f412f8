import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckboxIcon } from './CheckboxIcon';
import { Tappable } from './Tappable';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.touchTarget}
    >
      <CheckboxIcon isChecked={isChecked} />
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});
