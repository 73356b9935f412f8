import { applyDebtEdit } from './applyDebtEdit';
import type { StartRemindersRequest } from './debtRequestSchemas';
import type { Debt } from './debtSchemas';
import { isRemindedByLender } from './debtState';
import type { Debtor } from '../debtors/debtorSchemas';
import { type Changes, mergeChanges } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Excludes a cycle of a series, whose edit must also say whether it applies to later cycles. */
export function canStartReminders(debt: Debt): boolean {
  const isAwaitingPayment = debt.status === 'active' || debt.status === 'scheduled';
  return isAwaitingPayment && isRemindedByLender(debt) && debt.parentSeriesId === null;
}

/**
 * Turns on automatic reminders for several debts at once, so that a debtor's debts share one message.
 * Skips a debt that was deleted, has another `debtorId` or no longer passes `canStartReminders`.
 */
export function applyReminderStart(
  records: { debts: Debt[]; debtors: Debtor[] },
  request: StartRemindersRequest,
  context: RuleContext,
): Changes {
  const itemsById = new Map(request.debts.map((item) => [item.id, item]));
  const debtorsById = new Map(records.debtors.map((debtor) => [debtor.id, debtor]));

  const changesList = records.debts.flatMap((debt) => {
    const item = itemsById.get(debt.id);
    const debtor = debtorsById.get(debt.debtorId);
    if (!debtor || item?.debtorId !== debtor.id || !canStartReminders(debt)) {
      return [];
    }

    return applyDebtEdit(
      { debt, debtors: [debtor], payments: [], series: undefined },
      { channels: [item.channel], remindersPaused: false },
      context,
    );
  });
  return mergeChanges(changesList);
}
