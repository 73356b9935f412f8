import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from './Tappable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** Grows to fill the free width of its row. */
  isStretched?: boolean;
  leading?: ReactNode;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  isStretched,
  leading,
  onPress,
  icon,
}: ChipProps): ReactNode {
  const { palette } = useTheme();
  const color = isSelected ? 'accentText' : 'secondaryText';
  const surface = isSelected
    ? { backgroundColor: palette.accentContainer, borderColor: palette.accent }
    : { backgroundColor: palette.input, borderColor: palette.hairline };

  return (
    <Tappable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, isStretched && styles.stretchedTarget]}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          surface,
          isStretched && styles.stretched,
          leading !== undefined && styles.withLeading,
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.capsule,
    borderWidth: 1,
  },
  stretchedTarget: { flexGrow: 1 },
  stretched: { paddingHorizontal: 6 },
  withLeading: { paddingLeft: SPACING.xs },
  label: { flexShrink: 1 },
});
