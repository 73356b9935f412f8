import { getNextAlertTime, raiseDueAlerts } from './lenderAlerts';
import { queueReminder, resetSchedule } from './reminderSchedule';
import { getNextWindowStart, isInSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { findEarliestInstant, isDue } from '../dates/instants';
import { getLocalDate, getStartOfDay, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { isHeldByDispute } from '../replies/applyDispute';
import { hasCurrentPromise } from '../replies/applyPromise';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Returns the first time at which `advanceDebts` changes `debt`, or null if it never does. */
export function getAdvanceTime(debt: Debt, timeZone: TimeZone): Instant | null {
  if (debt.status === 'scheduled') {
    return getStartOfDay(debt.startDate, timeZone);
  }
  return findEarliestInstant([debt.nextReminderAt, getNextAlertTime(debt, timeZone)]);
}

export function activateIfStarted(debt: Debt, context: RuleContext): Debt {
  const hasStarted = debt.status === 'scheduled' && debt.startDate <= context.today;
  return hasStarted ? resetSchedule(debt, context) : debt;
}

/** False while `intervalStartAt` is null, so a first reminder is not sent before `nextReminderAt`. */
function isIntervalEndingToday(debt: Debt, { now, today, timeZone }: RuleContext): boolean {
  return (
    debt.intervalStartAt !== null &&
    debt.nextReminderAt !== null &&
    getLocalDate(debt.nextReminderAt, timeZone) === today &&
    !isHeldByDispute(debt, now)
  );
}

/** Whether `debt` may be reminded before its own interval ends, to share another debt's message. */
function canRemindEarly(debt: Debt, { now, today }: RuleContext): boolean {
  return (
    debt.nextReminderAt !== null &&
    debt.sentChannels.length > 0 &&
    debt.installmentPlan === null &&
    !hasCurrentPromise(debt, today) &&
    !isHeldByDispute(debt, now)
  );
}

/** Debts with equal keys share their reminders. */
function buildScheduleKey({ debtorId, reminderIntervalDays, channels }: Debt): string {
  return [debtorId, reminderIntervalDays, ...channels].join(' ');
}

function queueDueReminders(debts: Debt[], context: RuleContext): Debt[] {
  const { now, timeZone } = context;
  const isReminderDue = (debt: Debt): boolean => isDue(debt.nextReminderAt, now);

  if (!isInSendWindow(now, timeZone)) {
    const nextReminderAt = getNextWindowStart(now, timeZone);
    return debts.map((debt) =>
      isReminderDue(debt) ? updateDebt(debt, { nextReminderAt }, context) : debt,
    );
  }

  const dueDebtorIds = new Set(debts.filter(isReminderDue).map((debt) => debt.debtorId));
  const isDueToday = (debt: Debt): boolean =>
    isReminderDue(debt) ||
    (dueDebtorIds.has(debt.debtorId) && isIntervalEndingToday(debt, context));
  const dueScheduleKeys = new Set(debts.filter(isDueToday).map(buildScheduleKey));

  return debts.map((debt) => {
    const sharesSchedule =
      dueScheduleKeys.has(buildScheduleKey(debt)) && canRemindEarly(debt, context);
    return isDueToday(debt) || sharesSchedule ? queueReminder(debt, [], context) : debt;
  });
}

/**
 * Applies what is due at `context.now`: starts scheduled debts, raises alerts and queues reminders.
 * `debts` must hold all open debts of their debtors, because one reminder can cover several.
 */
export function advanceDebts(debts: Debt[], context: RuleContext): Changes {
  const results = debts.map((debt) => raiseDueAlerts(activateIfStarted(debt, context), context));
  const advancedDebts = queueDueReminders(
    results.map(({ debt }) => debt),
    context,
  );

  return {
    updatedDebts: advancedDebts.filter((debt, index) => debt !== debts[index]),
    alerts: results.flatMap(({ alerts }) => alerts),
  };
}
