import {
  addMonths,
  type Balance,
  type CalendarDate,
  type Debt,
  getPaidMinor,
  type Payment,
  type PaymentKind,
  sumByCurrency,
} from '@dueleaf/domain';

const MONTH_COUNT = 6;

interface MonthlyTotal {
  firstDay: CalendarDate;
  lent: Balance[];
  /** Only payments of money. */
  repaid: Balance[];
  offset: Balance[];
  forgiven: Balance[];
}

function getFirstDayOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function sumPaymentsOfKind(payments: Payment[], kind: PaymentKind): Balance[] {
  return sumByCurrency(payments.filter((payment) => payment.kind === kind));
}

/** Sums what was lent and settled in each of the six months up to `today`, oldest first. */
export function sumByMonth(
  { debts, payments }: { debts: Record<string, Debt>; payments: Record<string, Payment> },
  today: CalendarDate,
): MonthlyTotal[] {
  const loans = Object.values(debts).filter(
    (debt) =>
      debt.status !== 'scheduled' && (debt.status !== 'cancelled' || getPaidMinor(debt) > 0),
  );
  const repayments = Object.values(payments).filter((payment) => payment.debtId in debts);

  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const firstDay = addMonths(getFirstDayOfMonth(today), index + 1 - MONTH_COUNT);
    const month = firstDay.slice(0, 7);
    const monthPayments = repayments.filter((payment) => payment.paidDate.startsWith(month));
    return {
      firstDay,
      lent: sumByCurrency(
        loans.filter((debt) => (debt.loanDate ?? debt.startDate).startsWith(month)),
      ),
      repaid: sumPaymentsOfKind(monthPayments, 'money'),
      offset: sumPaymentsOfKind(monthPayments, 'offset'),
      forgiven: sumPaymentsOfKind(monthPayments, 'write_off'),
    };
  });
}
