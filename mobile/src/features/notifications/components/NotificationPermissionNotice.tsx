import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../shared/services/usePermission';
import { useServices } from '../../../shared/services/useServices';
import { Notice } from '../../../shared/ui/feedback/Notice';

/** Renders nothing while notifications are permitted. */
export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const [status, requestPermission] = usePermission(useServices().pushService.permission);

  if (status === undefined || status === 'granted') {
    return null;
  }
  const action =
    status === 'blocked'
      ? { label: t('common.openSettings'), onPress: () => void openSettings() }
      : { label: t('notifications.notice.turnOn'), onPress: () => void requestPermission() };

  return <Notice tone="info" message={t('notifications.notice.message')} action={action} />;
}
