import type { Debt } from '../debts/debtSchemas';
import { NO_REPLIES, NO_VIEWS, setDebtStatus } from '../debts/debtState';
import type { RuleContext } from '../rules/ruleContext';

/** Whether `clearReplies` would remove something that the debtor has said. */
export function hasReplies(debt: Debt): boolean {
  return [debt.claimedAt, debt.promisedDate, debt.disputedAt, debt.acknowledgedAt].some(Boolean);
}

/** Clears everything that belongs to the debt's previous recipient. A claimed debt becomes active. */
export function clearReplies(debt: Debt, context: RuleContext): Debt {
  const clearedDebt = {
    ...(debt.status === 'claimed' ? setDebtStatus(debt, 'active', context) : debt),
    ...NO_REPLIES,
    ...NO_VIEWS,
    disclosedAt: null,
    recipientVersion: debt.recipientVersion + 1,
  };

  // `nextReminderAt` may be the end of a promise or a dispute's hold.
  const wasPostponed = debt.firstPromisedDate !== null || debt.disputeHoldUntil !== null;
  return wasPostponed ? { ...clearedDebt, nextReminderAt: null } : clearedDebt;
}
