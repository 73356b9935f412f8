import { type Debt, getArrearsMinor, getPlannedMinor, listInstallments } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { useLocalTime } from '../../../../shared/time/useLocalTime';
import { Notice } from '../../../../shared/ui/feedback/Notice';
import type { DebtForm } from '../../hooks/useDebtForm';
import { useSavedDebt } from '../../hooks/useSavedDebt';
import { describeSchedule } from '../../model/installmentDisplay';

interface SchedulePreviewProps {
  form: DebtForm;
  originalDebt: Debt | undefined;
}

export function SchedulePreview({ form, originalDebt }: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormatters();
  const { today } = useLocalTime();
  const debt = useSavedDebt(form, originalDebt);
  const { currency } = debt;

  const summary = describeSchedule(listInstallments(debt), currency, { formatMoney, formatDay, t });
  if (!summary) {
    return null;
  }

  const arrearsMinor = getArrearsMinor(debt, today);
  const lines = [
    summary,
    debt.paidBeforePlanMinor > 0 &&
      t('debts.installments.coversRemainder', {
        amount: formatMoney(getPlannedMinor(debt), currency),
      }),
    arrearsMinor > 0 &&
      t('debts.installments.alreadyOverdue', { amount: formatMoney(arrearsMinor, currency) }),
  ];

  return (
    <Notice
      tone={arrearsMinor > 0 ? 'warning' : 'info'}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
