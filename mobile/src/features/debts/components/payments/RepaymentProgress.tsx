import { type Debt, getPaidMinor, isOpenStatus } from '@dueleaf/domain';
import type { ReactNode } from 'react';

import { AppText } from '../../../../shared/ui/AppText';
import { ProgressBar } from '../../../../shared/ui/feedback/ProgressBar';
import { useProgressText } from '../../hooks/useProgressText';

interface RepaymentProgressProps {
  debt: Debt;
  hasCaption?: boolean;
}

/** Shows how much of an open debt is settled, and nothing before its first payment. */
export function RepaymentProgress({ debt, hasCaption }: RepaymentProgressProps): ReactNode {
  const label = useProgressText(debt);
  const paidMinor = getPaidMinor(debt);

  if (paidMinor === 0 || !isOpenStatus(debt.status)) {
    return null;
  }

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
