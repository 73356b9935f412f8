import { countAction } from './replyLimits';
import { createFieldError, throwInvalidStatus } from '../api/ApiError';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { getInstantAtHour } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { getNextDueDate } from '../installments/installments';
import { recomputeNextReminder } from '../reminders/reminderSchedule';
import { SEND_WINDOW_START_HOUR } from '../reminders/sendWindow';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const MAX_PROMISE_DAYS = 30;

export function getMaxPromisedDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_PROMISE_DAYS);
}

export function hasCurrentPromise({ promisedDate }: Debt, today: CalendarDate): boolean {
  return promisedDate !== null && promisedDate >= today;
}

/** Whether `debt` has a plan with no uncovered installment on or before its `promisedDate`. */
export function isPromiseKept(debt: Debt): boolean {
  const { installmentPlan, promisedDate } = debt;
  return installmentPlan !== null && promisedDate !== null && getNextDueDate(debt) > promisedDate;
}

export function isPromiseMissed(debt: Debt, today: CalendarDate): boolean {
  const { status, promisedDate } = debt;
  return (
    status === 'active' && promisedDate !== null && promisedDate < today && !isPromiseKept(debt)
  );
}

/** Only the first promise postpones reminders, so that a debtor cannot postpone them forever. */
export function applyPromise(
  previous: Debt,
  promisedDate: CalendarDate,
  context: RuleContext,
): Changes {
  if (previous.status !== 'active') {
    throwInvalidStatus('promise', previous.status);
  }
  const maxDate = getMaxPromisedDate(context.today);
  if (promisedDate < context.today || promisedDate > maxDate) {
    const message = `promisedDate ${promisedDate} is outside the range ${context.today} to ${maxDate}`;
    throw createFieldError('invalid_input', 'promisedDate', message);
  }
  if (promisedDate === previous.promisedDate) {
    return {};
  }

  const promisedDebt = {
    ...countAction(previous, 'promise', context),
    ...(previous.firstPromisedDate ? {} : { firstPromisedDate: promisedDate, deliveries: [] }),
    promisedDate,
    promiseAlertAt: getInstantAtHour(
      addDays(promisedDate, 1),
      SEND_WINDOW_START_HOUR,
      context.timeZone,
    ),
  };
  const debt = recomputeNextReminder(promisedDebt, context);
  return {
    updatedDebts: [debt],
    events: [{ type: 'promised', actor: 'debtor', debt, detail: promisedDate }],
    alerts: [{ type: 'promised', debt }],
  };
}
