import { SEND_WINDOW_START_HOUR } from './sendWindow';
import { addDays, type Instant } from '../dates/calendarDate';
import { findEarliestInstant, isDue } from '../dates/instants';
import { getInstantAtHour, type TimeZone } from '../dates/localTime';
import type { Debt } from '../debts/debtSchemas';
import { isRemindedByLender, updateDebt } from '../debts/debtState';
import { iterateUnpaidInstallments } from '../installments/installments';
import { isPromiseKept } from '../replies/applyPromise';
import type { LenderAlert } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** A lender who sends the reminders is alerted on the date of each uncovered installment. */
function getDueAlertTime(debt: Debt, timeZone: TimeZone): Instant | null {
  if (debt.status !== 'active' || !isRemindedByLender(debt) || !debt.minDueAlertDate) {
    return null;
  }

  for (const { dueDate } of iterateUnpaidInstallments(debt)) {
    if (dueDate >= debt.minDueAlertDate) {
      return getInstantAtHour(dueDate, SEND_WINDOW_START_HOUR, timeZone);
    }
  }
  return null;
}

export function getNextAlertTime(debt: Debt, timeZone: TimeZone): Instant | null {
  return findEarliestInstant([
    debt.claimAlertAt,
    debt.promiseAlertAt,
    getDueAlertTime(debt, timeZone),
  ]);
}

/** Returns the alerts that are due for `previous`, and its state in which they are not due again. */
export function raiseDueAlerts(
  previous: Debt,
  context: RuleContext,
): { debt: Debt; alerts: LenderAlert[] } {
  const { now, today, timeZone } = context;
  const alerts: LenderAlert[] = [];
  let debt = previous;

  if (isDue(debt.claimAlertAt, now)) {
    alerts.push({ type: 'claim_unanswered', debt });
    debt = updateDebt(debt, { claimAlertAt: null }, context);
  }
  if (isDue(debt.promiseAlertAt, now)) {
    if (debt.status === 'active' && !isPromiseKept(debt)) {
      alerts.push({ type: 'promise_missed', debt });
    }
    debt = updateDebt(debt, { promiseAlertAt: null }, context);
  }
  if (isDue(getDueAlertTime(debt, timeZone), now)) {
    alerts.push({ type: 'debt_due', debt });
    debt = updateDebt(debt, { minDueAlertDate: addDays(today, 1) }, context);
  }
  return { debt, alerts };
}
