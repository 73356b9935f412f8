import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from './useAnnouncement';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { TextButton, type TextButtonProps } from '../controls/TextButton';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

const TONE_ICONS = {
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

export interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  action?: TextButtonProps;
  secondaryAction?: TextButtonProps;
}

export function Notice({ tone, message, action, secondaryAction }: NoticeProps): ReactNode {
  const { palette } = useTheme();
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Row style={[styles.notice, { backgroundColor: palette[`${tone}Container`] }]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Column isFlexible>
        <AppText variant="small" color={tone} role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {(action ?? secondaryAction) && (
          <Row gap="lg" isWrapping style={styles.action}>
            {action && <TextButton {...action} color={tone} />}
            {secondaryAction && <TextButton {...secondaryAction} color={tone} />}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.panel },
  action: { rowGap: 0, marginBottom: -SPACING.md, marginTop: -SPACING.xs },
});
