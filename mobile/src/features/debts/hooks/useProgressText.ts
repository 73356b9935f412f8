import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { useTranslation } from 'react-i18next';

import { useSettlementText } from './useSettlementText';
import { useFormatters } from '../../../shared/i18n/useFormatters';

/** Says how much of `debt` is settled. Only money is called "paid back". */
export function useProgressText(debt: Debt): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const settlementText = useSettlementText(debt);
  const amounts = {
    paid: formatMoney(getPaidMinor(debt), debt.currency),
    total: formatMoney(debt.amountMinor, debt.currency),
  };

  return settlementText
    ? t('payments.mixedProgress', { ...amounts, details: settlementText })
    : t('payments.progress', amounts);
}
