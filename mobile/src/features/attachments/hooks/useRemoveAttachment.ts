import type { Attachment } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

export function useRemoveAttachment(): (attachment: Attachment) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();

  return ({ id, debtId, fileName }) => {
    requestConfirmation({
      title: t('attachments.removeDialog.title'),
      message: fileName,
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => submitWrite({ type: 'deleteAttachment', recordId: id, debtId }),
    });
  };
}
