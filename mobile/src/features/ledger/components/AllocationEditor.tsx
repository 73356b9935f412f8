import { type Debt, getNextDueDate } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllocationHeading } from './AllocationHeading';
import { ExpandableRows } from './ExpandableRows';
import { AmountField } from '../../../shared/forms/AmountField';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import { Column } from '../../../shared/ui/Stack';
import type { AllocationState } from '../hooks/useAllocation';

interface AllocationEditorProps {
  debts: Debt[];
  allocation: AllocationState;
}

export function AllocationEditor({ debts, allocation }: AllocationEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();

  return (
    <Column gap="md">
      <AllocationHeading
        action={{ label: t('payments.allocation.reset'), onPress: allocation.resetShares }}
      />
      <ExpandableRows
        items={debts}
        renderRow={(debt) => (
          <AmountField
            key={debt.id}
            control={allocation.control}
            name={`shareTexts.${debt.id}`}
            label={debt.title}
            hint={t('payments.allocation.shareHint', {
              amount: formatMoney(debt.outstandingMinor, debt.currency),
              date: formatDay(getNextDueDate(debt)),
            })}
            currency={debt.currency}
            selectTextOnFocus
          />
        )}
      />
    </Column>
  );
}
