import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from './Tappable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon, type IconName } from '../Icon';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import { Row } from '../Stack';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** Grows to fill the free width of its row. */
  isStretched?: boolean;
  /** Adds the `Avatar` of this name before the label. */
  avatarName?: string;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  isStretched,
  avatarName,
  onPress,
  icon,
}: ChipProps): ReactNode {
  const { palette } = useTheme();
  const hasAvatar = !useIsNarrowScreen() && avatarName !== undefined;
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
          hasAvatar && styles.withAvatar,
        ]}
      >
        {hasAvatar && <Avatar name={avatarName} size={26} />}
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    minWidth: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  stretchedTarget: { flexGrow: 1 },
  stretched: { paddingHorizontal: 6 },
  withAvatar: { paddingLeft: SPACING.xs },
  label: { flexShrink: 1 },
});
