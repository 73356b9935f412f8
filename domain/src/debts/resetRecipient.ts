import type { Debt } from './debtSchemas';
import { NO_REPLIES } from './debtState';
import { scheduleReminderAt } from '../reminders/reminderSchedule';
import type { RuleContext } from '../rules/ruleContext';

/** Clears the replies, deliveries, interval and promise of the debt's previous recipient. */
export function resetRecipient(debt: Debt, context: RuleContext): Debt {
  const isDelayedByRecipient = debt.intervalStartAt !== null || debt.firstPromisedDate !== null;
  const dueAt = isDelayedByRecipient ? context.now : (debt.nextReminderAt ?? context.now);
  return scheduleReminderAt({ ...debt, ...NO_REPLIES, deliveries: [] }, dueAt, context);
}
