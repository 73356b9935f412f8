import {
  addMonths,
  type Balance,
  type CalendarDate,
  type Debt,
  type Payment,
  sumByCurrency,
} from '@dueleaf/domain';

import { getPaidAmount } from '../../debts/model/debtAmounts';

const MONTH_COUNT = 6;

interface MonthlyTotal {
  firstDay: CalendarDate;
  lent: Balance[];
  repaid: Balance[];
}

function getFirstDayOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Sums what was lent and repaid in each of the six months up to `today`, oldest first. */
export function sumByMonth(
  { debts, payments }: { debts: Record<string, Debt>; payments: Record<string, Payment> },
  today: CalendarDate,
): MonthlyTotal[] {
  const loans = Object.values(debts).filter(
    (debt) => debt.status !== 'scheduled' && (debt.status !== 'cancelled' || getPaidAmount(debt)),
  );
  const repayments = Object.values(payments).filter((payment) => payment.debtId in debts);

  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const firstDay = addMonths(getFirstDayOfMonth(today), index + 1 - MONTH_COUNT);
    const month = firstDay.slice(0, 7);
    return {
      firstDay,
      lent: sumByCurrency(
        loans.filter((debt) => (debt.loanDate ?? debt.startDate).startsWith(month)),
      ),
      repaid: sumByCurrency(repayments.filter((payment) => payment.paidDate.startsWith(month))),
    };
  });
}
