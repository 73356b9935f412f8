import { type Debt, isOpenStatus } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { AppText } from '../../../../shared/ui/AppText';
import { ProgressBar } from '../../../../shared/ui/feedback/ProgressBar';
import { getPaidAmount } from '../../model/debtAmounts';

interface RepaymentProgressProps {
  debt: Debt;
  hasCaption?: boolean;
}

/** Shows how much of an open debt is repaid, and nothing before its first payment. */
export function RepaymentProgress({ debt, hasCaption }: RepaymentProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const paidMinor = getPaidAmount(debt)?.amountMinor;

  if (!paidMinor || !isOpenStatus(debt.status)) {
    return null;
  }
  const label = t('payments.progress', {
    paid: formatMoney(paidMinor, debt.currency),
    total: formatMoney(debt.amountMinor, debt.currency),
  });

  return (
    <>
      <ProgressBar label={label} fraction={paidMinor / debt.amountMinor} />
      {hasCaption && (
        <AppText variant="subtitle" color="secondaryText">
          {label}
        </AppText>
      )}
    </>
  );
}
