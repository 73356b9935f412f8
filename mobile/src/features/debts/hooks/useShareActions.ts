import type { Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useReminderText } from './useReminderText';
import { useServerConfig } from '../../../shared/api/useServerConfig';
import { useOpenUrl } from '../../../shared/navigation/useOpenUrl';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useServices } from '../../../shared/services/useServices';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

interface ShareActions {
  shareReminder: () => void;
  copyLink: () => void;
  /** Opens the debtor's page without recording a view. Null while the debt has no link. */
  openPage: (() => void) | null;
}

/** Until the server has issued `viewToken`, the actions offer the reminder text without a link. */
export function useShareActions(debt: Debt): ShareActions {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const openUrl = useOpenUrl();
  const submitWrite = useSubmitWrite();
  const requestConfirmation = useConfirmation();
  const publicUrl = useServerConfig()?.publicUrl;
  const link = publicUrl && debt.viewToken ? `${publicUrl}/d/${debt.viewToken}` : null;
  const createReminderText = useReminderText(debt);

  function recordShare(): void {
    submitWrite({ type: 'shareDebt', recordId: debt.id, expected: { debtorId: debt.debtorId } });
  }

  async function openShareSheet(): Promise<void> {
    if (await sharing.shareText(createReminderText(link))) {
      recordShare();
    }
  }

  async function copyToClipboard(): Promise<void> {
    await sharing.copyText(link ?? createReminderText(null));
    showToast({ tone: 'success', message: t(`debts.share.${link ? 'copied' : 'textCopied'}`) });
    recordShare();
  }

  function confirmIfLinkMissing(confirmLabel: string, runAction: () => Promise<void>): void {
    if (link) {
      void runAction();
      return;
    }
    requestConfirmation({
      title: t('debts.share.noLink.title'),
      message: t('debts.share.noLink.message'),
      confirmLabel,
      onConfirm: () => void runAction(),
    });
  }

  return {
    shareReminder: () => confirmIfLinkMissing(t('debts.share.noLink.share'), openShareSheet),
    copyLink: () => confirmIfLinkMissing(t('debts.share.noLink.copy'), copyToClipboard),
    openPage: link ? () => openUrl(`${link}?preview=1`) : null,
  };
}
