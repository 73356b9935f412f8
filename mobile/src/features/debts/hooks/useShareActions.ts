import type { Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useReminderText } from './useReminderText';
import { useServerConfig } from '../../../shared/api/useServerConfig';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import type { ActionRowProps } from '../../../shared/ui/lists/ActionRow';

/**
 * Returns the actions that copy and share the debtor page URL. A debt has no `viewToken`, and thus
 * no URL, until the server has created it.
 */
export function useShareActions(debt: Debt): ActionRowProps[] {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const createReminderText = useReminderText(debt);
  const publicUrl = useServerConfig()?.publicUrl;

  if (debt.status !== 'active' || !publicUrl || !debt.viewToken) {
    return [];
  }
  const link = `${publicUrl}/d/${debt.viewToken}`;

  async function copyLink(): Promise<void> {
    await sharing.copyText(link);
    showToast({ tone: 'success', message: t('debts.share.copied') });
  }

  return [
    { icon: 'link-outline', label: t('debts.share.copyLink'), onPress: () => void copyLink() },
    {
      icon: 'share-outline',
      label: t('debts.share.shareReminder'),
      onPress: () => void sharing.shareText(createReminderText(link)),
    },
  ];
}
