import type { Payment, PaymentFields } from './paymentSchemas';
import { createFieldError, throwInvalidStatus } from '../api/ApiError';
import type { CalendarDate } from '../dates/calendarDate';
import { getLocalDate, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { isUnpaidStatus } from '../debts/debtStatus';
import type { RuleContext } from '../rules/ruleContext';

/** The earliest date on which a payment of `debt` can have been made. */
function getMinPaidDate(debt: Debt, timeZone: TimeZone): CalendarDate {
  const creationDate = getLocalDate(debt.createdAt, timeZone);
  return debt.loanDate ?? (debt.startDate < creationDate ? debt.startDate : creationDate);
}

/** `today` is always valid, although a change of time zone can put it before the loan's date. */
export function isPaidBeforeLoan(
  debt: Debt,
  paidDate: CalendarDate,
  { today, timeZone }: Pick<RuleContext, 'today' | 'timeZone'>,
): boolean {
  return paidDate < getMinPaidDate(debt, timeZone) && paidDate !== today;
}

export function validatePayment(
  debt: Debt,
  { amountMinor, paidDate }: Payment,
  { today, timeZone }: RuleContext,
): void {
  if (!isUnpaidStatus(debt.status)) {
    throwInvalidStatus('recording a payment', debt.status);
  }
  if (amountMinor > debt.outstandingMinor) {
    const message = `amountMinor ${amountMinor} exceeds outstandingMinor ${debt.outstandingMinor} by ${amountMinor - debt.outstandingMinor}`;
    throw createFieldError('payment_too_large', 'amountMinor', message);
  }
  if (paidDate > today) {
    const message = `paidDate ${paidDate} is after the local date ${today}`;
    throw createFieldError('paid_date_in_future', 'paidDate', message);
  }

  if (isPaidBeforeLoan(debt, paidDate, { today, timeZone })) {
    const minPaidDate = getMinPaidDate(debt, timeZone);
    const message = `paidDate ${paidDate} is before the loan's date ${minPaidDate}: set an earlier loanDate`;
    throw createFieldError('paid_date_before_loan', 'paidDate', message);
  }
}

export function validateReceivedAmount({
  receivedAmountMinor,
  receivedCurrency,
}: Partial<PaymentFields>): void {
  if (Boolean(receivedAmountMinor) !== Boolean(receivedCurrency)) {
    const message = 'receivedAmountMinor and receivedCurrency must be set together';
    throw createFieldError('invalid_input', 'receivedAmountMinor', message);
  }
}
