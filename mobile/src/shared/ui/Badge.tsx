import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { RADIUS, SPACING } from '../theme/metrics';
import { getToneColor, type Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  variant?: 'caption' | 'smallAmount';
}

/** A tinted capsule for a status or an amount. */
export function Badge({ label, tone, icon, variant = 'caption' }: BadgeProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: palette[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={13} color={getToneColor(tone)} />}
      <AppText
        variant={variant}
        color={getToneColor(tone)}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.capsule,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
  },
});
