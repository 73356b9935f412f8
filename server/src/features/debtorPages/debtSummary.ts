import {
  type CalendarDate,
  type Debt,
  type DebtStatus,
  formatAmount,
  formatDate,
  getAmountDueMinor,
  getArrearsMinor,
  getMaxPromisedDate,
  getNextDueDate,
  isDebtOverdue,
  isOpenStatus,
  type Payment,
  type PaymentKind,
  sumAmounts,
} from '@dueleaf/domain';

import type { DebtLink } from './linkRepository';
import type { PageContent } from './pageContent';

type StatusLabel = DebtStatus | 'overdue' | 'partlyPaid' | 'partlySettled' | 'settled';

/** Only money counts as paid. An offset or write-off makes a debt `settled`. */
export function getStatusLabel(debt: Debt, payments: Payment[], today: CalendarDate): StatusLabel {
  if (isDebtOverdue(debt, today)) {
    return 'overdue';
  }
  if (debt.status === 'active' && payments.length > 0) {
    return payments.some(({ kind }) => kind === 'money') ? 'partlyPaid' : 'partlySettled';
  }
  return debt.status === 'paid' && payments.some(({ kind }) => kind !== 'money')
    ? 'settled'
    : debt.status;
}

/** Returns the amount due, cancelled or settled, depending on `debt.status`. */
export function getHeadlineMinor(debt: Debt, today: CalendarDate): number {
  if (isOpenStatus(debt.status)) {
    return getAmountDueMinor(debt, today);
  }
  return debt.status === 'cancelled' ? debt.outstandingMinor : debt.amountMinor;
}

/** Returns the values for the debt page's texts. An amount that is not positive is null. */
export function formatDebtValues({
  link,
  payments,
  today,
}: PageContent<DebtLink>): Record<string, string | null> {
  const { locale } = link;
  const [debt] = link.debts;
  const formatMinor = (amountMinor: number): string | null =>
    amountMinor > 0 ? formatAmount(amountMinor, debt.currency, locale) : null;
  const formatSum = (kind: PaymentKind): string | null =>
    formatMinor(sumAmounts(payments.filter((payment) => payment.kind === kind)));
  const formatLongDate = (date: CalendarDate | null): string | null =>
    date && formatDate(date, locale, 'long');

  // `claimTotalMinor` would reveal that the claim covers other debts.
  const claimedMinor = debt.claimedAmountMinor ?? 0;
  return {
    currency: debt.currency,
    amount: formatMinor(getHeadlineMinor(debt, today)),
    totalAmount: formatMinor(debt.amountMinor),
    outstandingAmount: formatMinor(debt.outstandingMinor),
    arrearsAmount: formatMinor(getArrearsMinor(debt, today)),
    paidAmount: formatSum('money'),
    offsetAmount: formatSum('offset'),
    forgivenAmount: formatSum('write_off'),
    claimedAmount: formatMinor(claimedMinor),
    excessAmount: formatMinor(claimedMinor - debt.outstandingMinor),
    loanDate: formatLongDate(debt.loanDate),
    startDate: formatLongDate(debt.startDate),
    dueDate: formatLongDate(getNextDueDate(debt)),
    promisedDate: formatLongDate(debt.promisedDate),
    maxPromisedDate: formatLongDate(getMaxPromisedDate(today)),
  };
}
