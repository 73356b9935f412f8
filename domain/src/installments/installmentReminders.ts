import { getNextDueDate, INSTALLMENT_NOTICE_DAYS, iterateUnpaidInstallments } from './installments';
import { addDays, type CalendarDate, type Instant } from '../dates/calendarDate';
import { getStartOfDay, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';

/** Returns the first date after `lastReminderDate` that is 3 days before or 1 day after an uncovered installment. */
function findInstallmentReminderDate(
  debt: Debt,
  lastReminderDate: CalendarDate,
): CalendarDate | null {
  for (const { dueDate } of iterateUnpaidInstallments(debt)) {
    const date = [addDays(dueDate, -INSTALLMENT_NOTICE_DAYS), addDays(dueDate, 1)].find(
      (candidate) => candidate > lastReminderDate,
    );
    if (date) {
      return date;
    }
  }
  return null;
}

/**
 * Returns when a debt with an installment plan is due for its next reminder. `intervalEnd` applies
 * only if the debt was already in arrears on `lastReminderDate`.
 */
export function getInstallmentReminderTime(
  debt: Debt,
  lastReminderDate: CalendarDate,
  intervalEnd: Instant,
  timeZone: TimeZone,
): Instant {
  const date = findInstallmentReminderDate(debt, lastReminderDate);
  if (!date) {
    return intervalEnd;
  }

  const installmentTime = getStartOfDay(date, timeZone);
  const wasInArrears = getNextDueDate(debt) < lastReminderDate;
  return wasInArrears && intervalEnd < installmentTime ? intervalEnd : installmentTime;
}
