import type { CalendarDate, Instant } from '../dates/calendarDate';
import { DAY_MS, getElapsedMs } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { isUnpaidStatus } from '../debts/debtStatus';
import { getAmountDueMinor } from '../installments/installments';

const CLOSED_DEBT_VISIBILITY_MS = 90 * DAY_MS;

/** Whether `debt` is listed on its debtor's statement once it has been sent or shared. */
export function isEligibleForStatement({ status, closedAt }: Debt, now: Instant): boolean {
  return (
    isUnpaidStatus(status) ||
    (closedAt !== null && getElapsedMs(closedAt, now) <= CLOSED_DEBT_VISIBILITY_MS)
  );
}

export function isOnStatement(debt: Debt, now: Instant): boolean {
  return debt.disclosedAt !== null && isEligibleForStatement(debt, now);
}

/** The part of the amount due that no waiting claim covers. */
export function getPayableMinor(debt: Debt, today: CalendarDate): number {
  if (!isUnpaidStatus(debt.status)) {
    return 0;
  }
  return Math.max(getAmountDueMinor(debt, today) - (debt.claimedAmountMinor ?? 0), 0);
}
