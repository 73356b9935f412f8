import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../ui/overlays/useConfirmation';

/** Returns a function that asks whether to discard a form's input, and then calls `discardForm`. */
export function useDiscardConfirmation(): (discardForm: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return (discardForm) =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: discardForm,
    });
}
