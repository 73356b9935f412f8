import { buildDeliveries } from './deliveries';
import type { Channel } from './reminderSettings';
import { getNextWindowStart, moveIntoSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { getLatestInstant } from '../dates/instants';
import { addLocalDays, getLocalDate, getStartOfDay } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { setDebtStatus, updateDebt } from '../debts/debtState';
import { getInitialStatus } from '../debts/debtStatus';
import { getInstallmentReminderTime } from '../installments/installmentReminders';
import { isDebtOverdue } from '../installments/installments';
import type { RuleContext } from '../rules/ruleContext';

/** Returns the first time from `dueAt` at which `debt` may be reminded, or null if there is none. */
function getNextReminderTime(
  { status, remindersPaused, firstPromisedDate, disputeHoldUntil, syncHoldUntil }: Debt,
  dueAt: Instant,
  { now, timeZone }: RuleContext,
): Instant | null {
  if (status !== 'active' || remindersPaused) {
    return null;
  }
  const promisedAt = firstPromisedDate ? getStartOfDay(firstPromisedDate, timeZone) : now;
  const holdEnd = getLatestInstant(promisedAt, disputeHoldUntil ?? now, syncHoldUntil ?? now);
  return moveIntoSendWindow(getLatestInstant(now, dueAt, holdEnd), timeZone);
}

/** Ends the current interval, and schedules the next reminder for `dueAt` at the earliest. */
export function scheduleReminderAt(debt: Debt, dueAt: Instant, context: RuleContext): Debt {
  const nextReminderAt = getNextReminderTime(debt, dueAt, context);
  return updateDebt(debt, { intervalStartAt: null, nextReminderAt }, context);
}

function getReminderDueTime(debt: Debt, { now, timeZone }: RuleContext): Instant {
  const { intervalStartAt, reminderIntervalDays, installmentPlan } = debt;
  if (!intervalStartAt) {
    return debt.nextReminderAt ?? now;
  }

  const intervalEnd = addLocalDays(intervalStartAt, reminderIntervalDays, timeZone);
  if (!installmentPlan) {
    return intervalEnd;
  }
  const lastReminderDate = debt.lastReminderDate ?? getLocalDate(intervalStartAt, timeZone);
  return getInstallmentReminderTime(debt, lastReminderDate, intervalEnd, timeZone);
}

/** Recomputes `nextReminderAt` from the debt's current fields and the lender's time zone. */
export function recomputeNextReminder(debt: Debt, context: RuleContext): Debt {
  const dueAt = getReminderDueTime(debt, context);
  return updateDebt(debt, { nextReminderAt: getNextReminderTime(debt, dueAt, context) }, context);
}

/** Schedules the next reminder for `reminderIntervalDays` from now. */
export function restartInterval(debt: Debt, context: RuleContext): Debt {
  return recomputeNextReminder({ ...debt, intervalStartAt: context.now }, context);
}

/** Sets the status from `startDate`. An active debt is scheduled for a reminder from now. */
export function resetSchedule(debt: Debt, context: RuleContext): Debt {
  const status = getInitialStatus(debt.startDate, context.today);
  return scheduleReminderAt(setDebtStatus(debt, status, context), context.now, context);
}

/** Queues a delivery on each channel and restarts the interval. */
export function queueReminder(
  debt: Debt,
  immediateChannels: Channel[],
  context: RuleContext,
): Debt {
  const deliveries = buildDeliveries(debt, immediateChannels, context);
  return restartInterval({ ...debt, deliveries, lastReminderDate: context.today }, context);
}

/** Returns a claimed debt to active, with its next reminder at the next 09:00. */
export function resumeAtNextWindow(debt: Debt, context: RuleContext): Debt {
  const dueAt = getNextWindowStart(context.now, context.timeZone);
  return scheduleReminderAt(setDebtStatus(debt, 'active', context), dueAt, context);
}

/**
 * Returns a claimed debt to active, with its next reminder after one interval. An installment plan
 * without arrears continues on its own schedule.
 */
export function resumeAfterInterval(claimedDebt: Debt, context: RuleContext): Debt {
  const debt = setDebtStatus(claimedDebt, 'active', context);
  const lastReminderDate = isDebtOverdue(debt, context.today)
    ? context.today
    : debt.lastReminderDate;
  return restartInterval({ ...debt, lastReminderDate }, context);
}

/** Clears `deliveries` and `intervalStartAt`. A pause, promise or hold still delays the reminder. */
export function remindNewRecipient(debt: Debt, context: RuleContext): Debt {
  const dueAt = debt.intervalStartAt ? context.now : (debt.nextReminderAt ?? context.now);
  return scheduleReminderAt({ ...debt, deliveries: [] }, dueAt, context);
}
