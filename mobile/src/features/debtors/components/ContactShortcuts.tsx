import type { Debtor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../../shared/navigation/useOpenUrl';
import { MIN_TOUCH_SIZE } from '../../../shared/theme/metrics';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import type { IconName } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { Row } from '../../../shared/ui/Stack';

interface ShortcutProps {
  icon: IconName;
  label: string;
  url: string;
}

function Shortcut({ icon, label, url }: ShortcutProps): ReactNode {
  const openUrl = useOpenUrl();

  return (
    <Tappable aria-label={label} onPress={() => openUrl(url)} style={styles.shortcut}>
      <IconTile icon={icon} />
    </Tappable>
  );
}

export function ContactShortcuts({ debtor: { email, phone } }: { debtor: Debtor }): ReactNode {
  const { t } = useTranslation();

  return (
    (email ?? phone) && (
      <Row style={styles.row}>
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
  row: { gap: 0 },
  shortcut: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
