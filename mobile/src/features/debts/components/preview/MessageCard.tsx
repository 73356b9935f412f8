import { isDue } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import type { MessagePreview } from '../../../../shared/reminders/composePreview';
import { RADIUS, SPACING } from '../../../../shared/theme/metrics';
import { useTheme } from '../../../../shared/theme/theme';
import { useClockValue } from '../../../../shared/time/useClockValue';
import { AppText } from '../../../../shared/ui/AppText';
import { Column } from '../../../../shared/ui/Stack';

export function MessageCard({ preview }: { preview: MessagePreview }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatInstant } = useFormatters();
  const isImmediate = useClockValue((now) => isDue(preview.sendAt, now));
  const borderColor = palette.hairline;

  const headerLines = [
    t('reminders.message.from'),
    preview.to && t('reminders.message.to', { address: preview.to }),
    !isImmediate && t('reminders.message.when', { time: formatInstant(preview.sendAt) }),
  ];

  return (
    <Column style={[styles.card, { backgroundColor: palette.background, borderColor }]}>
      <Column gap="xs" style={[styles.header, { borderColor }]}>
        <AppText variant="subtitle" color="secondaryText">
          {headerLines.filter(Boolean).join('\n')}
        </AppText>
        {preview.subject && <AppText variant="strongSmall">{preview.subject}</AppText>}
      </Column>
      <AppText variant="subtitle" style={styles.text}>
        {preview.text}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.panel, borderWidth: 1 },
  header: { padding: SPACING.md, borderBottomWidth: 1 },
  text: { padding: SPACING.md },
});
