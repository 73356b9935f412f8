import { buildDeliveries } from './deliveries';
import type { Channel } from './reminderSettings';
import { isInSendWindow, moveIntoSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, getElapsedMs, getLatestInstant, MINUTE_MS } from '../dates/instants';
import { addLocalDays, getStartOfDay } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { setDebtStatus, updateDebt } from '../debts/debtState';
import { getInitialStatus } from '../debts/debtStatus';
import type { RuleContext } from '../rules/ruleContext';

/** A write that arrives later than this after its `submittedAt` was queued offline. */
const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

/** Lets the rest of an offline queue, such as a correction or a payment, arrive first. */
const OFFLINE_REMINDER_DELAY_MS = 5 * MINUTE_MS;

/** Returns the first time from `dueAt` at which `debt` may be reminded, or null if there is none. */
function getNextReminderTime(
  { status, remindersPaused, firstPromisedDate }: Debt,
  dueAt: Instant,
  { now, timeZone }: RuleContext,
): Instant | null {
  if (status !== 'active' || remindersPaused) {
    return null;
  }
  const promisedAt = firstPromisedDate ? getStartOfDay(firstPromisedDate, timeZone) : now;
  return moveIntoSendWindow(getLatestInstant(now, dueAt, promisedAt), timeZone);
}

/** Ends the current interval, and schedules the next reminder for `dueAt` at the earliest. */
export function scheduleReminderAt(debt: Debt, dueAt: Instant, context: RuleContext): Debt {
  const nextReminderAt = getNextReminderTime(debt, dueAt, context);
  return updateDebt(debt, { intervalStartAt: null, nextReminderAt }, context);
}

/** Recomputes `nextReminderAt` from the debt's current fields and the lender's time zone. */
export function recomputeNextReminder(debt: Debt, context: RuleContext): Debt {
  const dueAt = debt.intervalStartAt
    ? addLocalDays(debt.intervalStartAt, debt.reminderIntervalDays, context.timeZone)
    : (debt.nextReminderAt ?? context.now);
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
  return restartInterval({ ...debt, deliveries }, context);
}

/** Queues or schedules the first reminder of a debt that the lender saved at `submittedAt`. */
export function startFirstReminder(
  debt: Debt,
  submittedAt: Instant | undefined,
  context: RuleContext,
): Debt {
  const { now, timeZone } = context;
  if (debt.nextReminderAt === null) {
    return debt;
  }

  if (submittedAt && getElapsedMs(submittedAt, now) > OFFLINE_THRESHOLD_MS) {
    return scheduleReminderAt(debt, addMilliseconds(now, OFFLINE_REMINDER_DELAY_MS), context);
  }

  const canSendNow = debt.channels.includes('email') || isInSendWindow(now, timeZone);
  return canSendNow ? queueReminder(debt, ['email'], context) : debt;
}
