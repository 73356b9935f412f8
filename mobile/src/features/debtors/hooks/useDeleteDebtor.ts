import { type Debtor, isDebtorInUse } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDebtorRecords } from '../../../shared/offline/account/account';
import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppStore } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';
import { getShownDebtorValues } from '../model/getShownDebtorValues';

/** Returns a function that deletes `debtor` after confirmation, or says why that is blocked. */
export function useDeleteDebtor(debtor: Debtor): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const store = useAppStore();

  return () => {
    if (isDebtorInUse(getDebtorRecords(selectAccount(store.getState()), debtor.id))) {
      showToast({ tone: 'error', message: t('errors.debtor_in_use') });
      return;
    }
    requestConfirmation({
      title: t('debtors.deleteDialog.title', { name: debtor.name }),
      message: t('debtors.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => {
        const expected = getShownDebtorValues(debtor);
        if (submitWrite({ type: 'deleteDebtor', recordId: debtor.id, expected })) {
          navigation.goBack();
        }
      },
    });
  };
}
