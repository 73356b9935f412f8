import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { usePaymentTexts } from './usePaymentTexts';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { joinDetails } from '../../../shared/text/joinDetails';
import { selectKindSums } from '../model/paymentKinds';

/** Returns the cancelled amount and the payment sums of a cancelled debt with payments, or else null. */
export function useCancellationText(debt: Debt): string | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeKindSums } = usePaymentTexts();
  const sums = useAppSelector((state) => selectKindSums(state, debt), shallowEqual);

  if (debt.status !== 'cancelled' || getPaidMinor(debt) === 0) {
    return null;
  }

  return joinDetails([
    t('debts.cancelledAmount', { amount: formatMoney(debt.outstandingMinor, debt.currency) }),
    describeKindSums(sums, debt.currency),
  ]);
}
