import { queueReminder, resetSchedule } from './reminderSchedule';
import { getNextWindowStart, isInSendWindow } from './sendWindow';
import type { Instant } from '../dates/calendarDate';
import { findEarliestInstant, isDue } from '../dates/instants';
import { getLocalDate, getStartOfDay, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Returns the first time at which `advanceDebts` changes `debt`, or null if it never does. */
export function getAdvanceTime(debt: Debt, timeZone: TimeZone): Instant | null {
  if (debt.status === 'scheduled') {
    return getStartOfDay(debt.startDate, timeZone);
  }
  return findEarliestInstant([debt.nextReminderAt, debt.claimAlertAt]);
}

export function activateIfStarted(debt: Debt, context: RuleContext): Debt {
  const hasStarted = debt.status === 'scheduled' && debt.startDate <= context.today;
  return hasStarted ? resetSchedule(debt, context) : debt;
}

/** False while `intervalStartAt` is null, so a first reminder is not sent before `nextReminderAt`. */
function isIntervalEndingToday(debt: Debt, { today, timeZone }: RuleContext): boolean {
  return (
    debt.intervalStartAt !== null &&
    debt.nextReminderAt !== null &&
    getLocalDate(debt.nextReminderAt, timeZone) === today
  );
}

function advanceDebt(debt: Debt, isDebtorDue: boolean, context: RuleContext): Debt {
  const { now, timeZone } = context;
  const isReminderDue = isDue(debt.nextReminderAt, now);

  if (isDue(debt.claimAlertAt, now)) {
    return updateDebt(debt, { claimAlertAt: null }, context);
  }
  if (!isInSendWindow(now, timeZone)) {
    const nextReminderAt = getNextWindowStart(now, timeZone);
    return isReminderDue ? updateDebt(debt, { nextReminderAt }, context) : debt;
  }

  const joinsDigest = isDebtorDue && isIntervalEndingToday(debt, context);
  return isReminderDue || joinsDigest ? queueReminder(debt, [], context) : debt;
}

/**
 * Applies what is due at `context.now`: starts scheduled debts, reports unanswered claims and queues
 * reminders. A due reminder also queues the same debtor's later reminders of the day in `debts`.
 */
export function advanceDebts(debts: Debt[], context: RuleContext): Changes {
  const { now } = context;
  const startedDebts = debts.map((debt) => activateIfStarted(debt, context));
  const dueDebtorIds = new Set(
    startedDebts.filter((debt) => isDue(debt.nextReminderAt, now)).map((debt) => debt.debtorId),
  );
  const advancedDebts = startedDebts.map((debt) =>
    advanceDebt(debt, dueDebtorIds.has(debt.debtorId), context),
  );

  return {
    updatedDebts: advancedDebts.filter((debt, index) => debt !== debts[index]),
    alerts: debts
      .filter((debt) => isDue(debt.claimAlertAt, now))
      .map((debt) => ({ type: 'claim_unanswered', debt })),
  };
}
