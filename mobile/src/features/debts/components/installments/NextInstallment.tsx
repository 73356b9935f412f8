import { type Debt, findNextInstallment, getArrearsMinor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { AppText } from '../../../../shared/ui/AppText';

/** Shows the arrears of a debt with a plan, or else its next uncovered installment. */
export function NextInstallment({ debt }: { debt: Debt }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { today } = useLocalTime();
  const arrearsMinor = getArrearsMinor(debt, today);
  const installment = findNextInstallment(debt);

  if (arrearsMinor > 0) {
    return (
      <AppText variant="strongSmall" color="error">
        {t('debts.installments.behind', { amount: formatMoney(arrearsMinor, debt.currency) })}
      </AppText>
    );
  }

  return (
    installment && (
      <AppText variant="strongSmall">
        {t('debts.installments.next', {
          amount: formatMoney(installment.unpaidMinor, debt.currency),
          date: formatDay(installment.dueDate),
        })}
      </AppText>
    )
  );
}
