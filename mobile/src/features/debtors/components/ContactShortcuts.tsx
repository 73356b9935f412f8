import type { Debtor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../../shared/navigation/useOpenUrl';
import { RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { AppText } from '../../../shared/ui/AppText';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';

interface ShortcutProps {
  icon: IconName;
  label: string;
  url: string;
}

function Shortcut({ icon, label, url }: ShortcutProps): ReactNode {
  const backgroundColor = useTheme().palette.accentContainer;
  const openUrl = useOpenUrl();

  return (
    <Tappable onPress={() => openUrl(url)} style={[styles.shortcut, { backgroundColor }]}>
      <Icon name={icon} color="accentText" />
      <AppText variant="caption" color="accentText">
        {label}
      </AppText>
    </Tappable>
  );
}

export function ContactShortcuts({ debtor: { email, phone } }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();

  return (
    (email ?? phone) && (
      <Row>
        {phone && <Shortcut icon="call-outline" label={t('debtors.call')} url={`tel:${phone}`} />}
        {phone && (
          <Shortcut
            icon="chatbox-outline"
            label={t('reminders.channels.sms')}
            url={`sms:${phone}`}
          />
        )}
        {email && (
          <Shortcut icon="mail-outline" label={t('common.email')} url={`mailto:${email}`} />
        )}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.panel,
  },
});
