import { queueReminder, recomputeNextReminder, scheduleReminderAt } from './reminderSchedule';
import { isInSendWindow, moveIntoSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { addMilliseconds, DAY_MS, getElapsedMs, MINUTE_MS } from '../dates/instants';
import type { ReleaseRemindersRequest } from '../debts/debtRequestSchemas';
import type { Debt } from '../debts/debtSchemas';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** A write that arrives later than this after its `submittedAt` was queued offline. */
const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

/** Lets the rest of an offline queue, such as a correction or a payment, arrive first. */
const OFFLINE_REMINDER_DELAY_MS = 5 * MINUTE_MS;

/** A hold ends after this time if its device never releases it. */
const MAX_SYNC_HOLD_MS = 7 * DAY_MS;

/** Holds the first reminder of `debt` if the sending device has further changes queued. */
export function holdFirstReminder(debt: Debt, context: RuleContext): Debt {
  if (!context.hasQueuedChanges || debt.sentChannels.length > 0) {
    return debt;
  }
  const syncHoldUntil = addMilliseconds(context.now, MAX_SYNC_HOLD_MS);
  return recomputeNextReminder({ ...debt, syncHoldUntil }, context);
}

/** Queues or schedules the first reminder of a debt that the lender saved at `submittedAt`. */
export function startFirstReminder(
  savedDebt: Debt,
  submittedAt: Instant | undefined,
  context: RuleContext,
): Debt {
  const { now, timeZone } = context;
  const debt = holdFirstReminder(savedDebt, context);
  if (debt.nextReminderAt === null || debt.nextReminderAt > moveIntoSendWindow(now, timeZone)) {
    return debt;
  }

  if (submittedAt && getElapsedMs(submittedAt, now) > OFFLINE_THRESHOLD_MS) {
    return scheduleReminderAt(debt, addMilliseconds(now, OFFLINE_REMINDER_DELAY_MS), context);
  }

  const canSendNow = debt.channels.includes('email') || isInSendWindow(now, timeZone);
  return canSendNow ? queueReminder(debt, ['email'], context) : debt;
}

/** Ends the holds that `holdFirstReminder` has set on `debts`. */
export function applyReminderRelease(
  debts: Debt[],
  { submittedAt, deferredDebtIds }: Omit<ReleaseRemindersRequest, 'debtIds'>,
  context: RuleContext,
): Changes {
  const deferredIds = new Set(deferredDebtIds);
  const updatedDebts = debts
    .filter((debt) => debt.syncHoldUntil !== null)
    .map((heldDebt) => {
      const debt = recomputeNextReminder(
        { ...heldDebt, syncHoldUntil: null, nextReminderAt: null },
        context,
      );
      const followsSchedule = debt.intervalStartAt !== null || deferredIds.has(debt.id);
      return followsSchedule ? debt : startFirstReminder(debt, submittedAt, context);
    });
  return { updatedDebts };
}
