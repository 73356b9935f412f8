import type { Debt } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerConfig } from '../../../../shared/api/useServerConfig';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useServices } from '../../../../shared/services/useServices';
import { Button } from '../../../../shared/ui/controls/Button';
import { ButtonRow } from '../../../../shared/ui/controls/ButtonRow';
import { showToast } from '../../../../shared/ui/feedback/showToast';

/** Copies the debtor's link, or shares a reminder with it. An unsent debt has no link yet. */
export function ShareButtons({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { formatMoney, formatDay } = useFormatters();
  const publicUrl = useServerConfig()?.publicUrl;

  if (!publicUrl || !debt.viewToken) {
    return null;
  }
  const link = `${publicUrl}/d/${debt.viewToken}`;
  const reminderText = t('debts.share.text', {
    name: debt.debtorName,
    title: debt.title,
    amount: formatMoney(debt.outstandingMinor, debt.currency),
    date: formatDay(debt.dueDate),
    link,
  });

  async function copyLink(): Promise<void> {
    await sharing.copyText(link);
    showToast({ tone: 'success', message: t('debts.share.copied') });
  }

  return (
    <ButtonRow>
      <Button
        variant="neutral"
        icon="link-outline"
        label={t('debts.share.copyLink')}
        onPress={() => void copyLink()}
      />
      <Button
        variant="neutral"
        icon="share-outline"
        label={t('debts.share.shareReminder')}
        onPress={() => void sharing.shareText(reminderText)}
      />
    </ButtonRow>
  );
}
