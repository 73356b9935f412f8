import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { LENDER_ID } from '../model/receiptSplit';

export function useParticipantName(): (participantId: string) => string {
  const { t } = useTranslation();
  const debtors = useAppSelector((state) => selectAccount(state).debtors);

  return (id) =>
    id === LENDER_ID ? t('receipts.me') : (debtors[id]?.name ?? t('receipts.deletedDebtor'));
}
