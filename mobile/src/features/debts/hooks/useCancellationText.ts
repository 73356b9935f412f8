import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/i18n/useFormatters';

/** Returns the cancelled and the repaid amount of a cancelled debt with payments, or else null. */
export function useCancellationText(debt: Debt): string | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const paidMinor = getPaidMinor(debt);

  if (debt.status !== 'cancelled' || paidMinor === 0) {
    return null;
  }
  return t('debts.cancelledAmounts', {
    cancelled: formatMoney(debt.outstandingMinor, debt.currency),
    repaid: formatMoney(paidMinor, debt.currency),
  });
}
