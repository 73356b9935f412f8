import type { Attachment } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

export function useRemoveAttachment(): (attachment: Attachment) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const unsentWrites = useAppSelector(selectUnsentWrites);

  return ({ id, debtId, fileName }) => {
    // `deleteAttachment` replaces the queued upload and is still sent, because the server may have
    // stored an upload whose response was lost.
    const uploadKey = unsentWrites.find((write) => write.recordId === id)?.idempotencyKey;
    requestConfirmation({
      title: t('attachments.removeDialog.title'),
      message: fileName,
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => submitWrite({ type: 'deleteAttachment', recordId: id, debtId }, uploadKey),
    });
  };
}
