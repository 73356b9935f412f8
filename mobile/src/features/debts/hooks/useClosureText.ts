import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { usePaymentTexts } from './usePaymentTexts';
import { useSettlementText } from './useSettlementText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { selectKindSums } from '../model/paymentKinds';

/** Lists the amounts that closed `debt`. Returns null if its status and amount already say so. */
export function useClosureText(debt: Debt): string | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeKindSums } = usePaymentTexts();
  const settlementText = useSettlementText(debt);
  const sums = useAppSelector((state) => selectKindSums(state, debt), shallowEqual);

  if (debt.status === 'paid') {
    return settlementText;
  }
  if (debt.status !== 'cancelled' || getPaidMinor(debt) === 0) {
    return null;
  }

  return joinDetails([
    t('debts.cancelledAmount', { amount: formatMoney(debt.outstandingMinor, debt.currency) }),
    describeKindSums(sums, debt.currency),
  ]);
}
