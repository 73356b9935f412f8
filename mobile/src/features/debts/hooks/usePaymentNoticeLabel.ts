import { canSendPaymentNotice, type Debt } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { selectDebtor, selectRuleContext } from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';

/**
 * Returns the label of the `notifyDebtor` checkbox for a payment on `debts`, which share a debtor.
 * Returns undefined if no notice can be sent.
 */
export function usePaymentNoticeLabel(debts: readonly Debt[]): string | undefined {
  const { t } = useTranslation();
  const context = useAppSelector(selectRuleContext);
  const debtor = useAppSelector((state) => selectDebtor(state, debts[0]?.debtorId));

  return debtor && debts.some((debt) => canSendPaymentNotice(debt, debtor, context))
    ? t('payments.notify', { name: debtor.name })
    : undefined;
}
