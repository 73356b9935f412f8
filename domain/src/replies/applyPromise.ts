import { addDays, type CalendarDate } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { recomputeNextReminder } from '../reminders/reminderSchedule';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const MAX_PROMISE_DAYS = 30;

export function getMaxPromisedDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_PROMISE_DAYS);
}

/** Only the first promise postpones reminders, so that a debtor cannot postpone them forever. */
export function applyPromise(
  activeDebt: Debt,
  promisedDate: CalendarDate,
  context: RuleContext,
): Changes {
  if (promisedDate === activeDebt.promisedDate) {
    return {};
  }

  const values = activeDebt.firstPromisedDate
    ? { promisedDate }
    : { promisedDate, firstPromisedDate: promisedDate, deliveries: [] };
  const debt = recomputeNextReminder({ ...activeDebt, ...values }, context);
  return {
    updatedDebts: [debt],
    events: [{ type: 'promised', actor: 'debtor', debt, detail: promisedDate }],
    alerts: [{ type: 'promised', debt }],
  };
}
