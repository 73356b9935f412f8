import { type Debtor, isOpenStatus } from '@dueleaf/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  selectDebtsOfDebtor,
  selectSeriesList,
} from '../../../shared/offline/account/accountSelectors';
import { useSubmitWrite } from '../../../shared/offline/queue/useSubmitWrite';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { showToast } from '../../../shared/ui/feedback/showToast';
import { useConfirmation } from '../../../shared/ui/overlays/useConfirmation';

/** Returns a function that deletes `debtor` after confirmation, or says why that is blocked. */
export function useDeleteDebtor(debtor: Debtor): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const submitWrite = useSubmitWrite();
  const isInUse = useAppSelector(
    (state) =>
      selectDebtsOfDebtor(state, debtor.id).some((debt) => isOpenStatus(debt.status)) ||
      selectSeriesList(state).some((series) => series.debtorId === debtor.id && series.active),
  );

  return () => {
    if (isInUse) {
      showToast({ tone: 'error', message: t('errors.debtor_in_use') });
      return;
    }
    requestConfirmation({
      title: t('debtors.deleteDialog.title', { name: debtor.name }),
      message: t('debtors.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => {
        if (submitWrite({ type: 'deleteDebtor', recordId: debtor.id })) {
          navigation.goBack();
        }
      },
    });
  };
}
