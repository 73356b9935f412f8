import { NOTIFICATION_TYPES, type NotificationType } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { selectUser } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { Notice } from '../../../shared/ui/feedback/Notice';
import type { IconName } from '../../../shared/ui/Icon';
import { LinkRow } from '../../../shared/ui/lists/LinkRow';
import { Panel } from '../../../shared/ui/lists/Panel';
import { ToggleRow } from '../../../shared/ui/lists/ToggleRow';
import { BottomSheet } from '../../../shared/ui/overlays/BottomSheet';
import { useOverlay } from '../../../shared/ui/overlays/useOverlay';
import { useUpdateUser } from '../hooks/useUpdateUser';

const TYPE_ICONS: Record<NotificationType, IconName> = {
  viewed: 'eye-outline',
  claimed_paid: 'chatbubble-ellipses-outline',
  promised: 'calendar-outline',
  disputed: 'flag-outline',
  claim_unanswered: 'hourglass-outline',
  reminder_failed: 'alert-circle-outline',
  promise_missed: 'time-outline',
  opted_out: 'notifications-off-outline',
  debt_due: 'alarm-outline',
  series_paused: 'repeat-outline',
};

export function NotificationPanel(): ReactNode {
  const { t } = useTranslation();
  const {
    notificationSettings,
    alertEmailsEnabled = true,
    emailVerified,
  } = useAppSelector(selectUser);
  const updateUser = useUpdateUser();
  const [sheet, openSheet] = useOverlay();
  const enabledCount = NOTIFICATION_TYPES.filter((type) => notificationSettings[type]).length;

  return (
    <>
      <Panel>
        <LinkRow
          icon="notifications-outline"
          label={t('settings.alertTypes')}
          value={t('settings.alertCount', {
            enabled: enabledCount,
            total: NOTIFICATION_TYPES.length,
          })}
          onPress={openSheet}
        />
        <ToggleRow
          icon="mail-outline"
          label={t('settings.alertEmails')}
          isOn={alertEmailsEnabled}
          onChange={(isOn) => updateUser({ alertEmailsEnabled: isOn })}
        />
      </Panel>
      {alertEmailsEnabled && !emailVerified && (
        <Notice tone="info" message={t('settings.alertEmailsUnverified')} />
      )}
      <BottomSheet {...sheet} title={t('settings.notifyWhen')}>
        <ScrollView>
          {NOTIFICATION_TYPES.map((type) => (
            <ToggleRow
              key={type}
              icon={TYPE_ICONS[type]}
              label={t(`settings.notifications.${type}`)}
              isOn={notificationSettings[type]}
              onChange={(isOn) => updateUser({ notificationSettings: { [type]: isOn } })}
            />
          ))}
        </ScrollView>
      </BottomSheet>
    </>
  );
}
