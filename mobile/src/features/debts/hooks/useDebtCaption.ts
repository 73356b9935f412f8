import {
  type Debt,
  findNextInstallment,
  getArrearsMinor,
  getNextDueDate,
  isOpenStatus,
} from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useClosureText } from './useClosureText';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../shared/time/useLocalTime';

/** The last line of a debt's row: how a closed debt ended, or what is due when. */
export function useDebtCaption(debt: Debt): string {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { today } = useLocalTime();
  const closureText = useClosureText(debt);
  const date = formatDay(getNextDueDate(debt));

  if (!isOpenStatus(debt.status)) {
    return closureText ?? t('debts.dueOn', { date });
  }

  const installment = debt.installmentPlan && findNextInstallment(debt);
  if (!installment) {
    return t('debts.dueOn', { date });
  }

  const arrearsMinor = getArrearsMinor(debt, today);
  return arrearsMinor > 0
    ? t('debts.row.arrears', { amount: formatMoney(arrearsMinor, debt.currency), date })
    : t('debts.installments.next', {
        amount: formatMoney(installment.unpaidMinor, debt.currency),
        date,
      });
}
