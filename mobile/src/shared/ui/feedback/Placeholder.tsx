import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Explains why there is no content, and what to do next. */
export function Placeholder({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: PlaceholderProps): ReactNode {
  const { palette } = useTheme();

  return (
    <Card style={styles.card}>
      <View style={[styles.circle, { backgroundColor: palette.accentContainer }]}>
        <View style={[styles.circle, { backgroundColor: palette.input }]}>
          <Icon name={icon} size={28} color="accentText" />
        </View>
      </View>
      <Column gap="xs">
        <AppText variant="sectionTitle" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" color="secondaryText" isCentered>
          {message}
        </AppText>
      </Column>
      {action && (
        <Column gap="sm" style={styles.action}>
          <Button {...action} />
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  circle: { padding: SPACING.lg, borderRadius: RADIUS.capsule },
  action: { minWidth: 208, maxWidth: '100%' },
});
