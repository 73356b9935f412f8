import { type CalendarDate, type Currency, type Installment, sumAmounts } from '@dueleaf/domain';
import type { TFunction } from 'i18next';

export type InstallmentStatus = 'covered' | 'overdue' | 'partlyCovered' | 'upcoming';

interface ScheduleContext {
  formatMoney: (amountMinor: number, currency: Currency) => string;
  formatDay: (date: CalendarDate) => string;
  t: TFunction;
}

export function getInstallmentStatus(
  { dueDate, amountMinor, unpaidMinor }: Installment,
  today: CalendarDate,
): InstallmentStatus {
  if (unpaidMinor === 0) {
    return 'covered';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  return unpaidMinor < amountMinor ? 'partlyCovered' : 'upcoming';
}

/** Returns a text such as "12 × €250.00, the last on Feb 1, 2028", or null without installments. */
export function describeSchedule(
  installments: Installment[],
  currency: Currency,
  { formatMoney, formatDay, t }: ScheduleContext,
): string | null {
  const [first] = installments;
  const last = installments[installments.length - 1];
  if (!first || !last) {
    return null;
  }

  const values = {
    amount: formatMoney(first.amountMinor, currency),
    date: formatDay(last.dueDate),
  };
  if (installments.length === 1) {
    return t('debts.installments.summary.single', values);
  }
  return last.amountMinor === first.amountMinor
    ? t('debts.installments.summary.equal', { ...values, total: installments.length })
    : t('debts.installments.summary.smallerLast', {
        ...values,
        total: installments.length - 1,
        lastAmount: formatMoney(last.amountMinor, currency),
      });
}

/** Groups `installments` in order into at most `maxSegmentCount` segments of equal size. */
export function listProgressSegments(
  installments: Installment[],
  maxSegmentCount: number,
  today: CalendarDate,
): { coveredPercent: number; isOverdue: boolean }[] {
  const groupSize = Math.ceil(installments.length / maxSegmentCount);

  return Array.from({ length: Math.ceil(installments.length / groupSize) }, (_, index) => {
    const group = installments.slice(index * groupSize, (index + 1) * groupSize);
    const unpaidMinor = group.reduce((sum, installment) => sum + installment.unpaidMinor, 0);
    return {
      coveredPercent: 100 * (1 - unpaidMinor / sumAmounts(group)),
      isOverdue: group.some(
        (installment) => getInstallmentStatus(installment, today) === 'overdue',
      ),
    };
  });
}
