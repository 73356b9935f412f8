import type { Instant } from '../dates/calendarDate';
import { DAY_MS, isWithinDuration } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { NO_DISPUTE, updateDebt } from '../debts/debtState';
import { isOpenStatus } from '../debts/debtStatus';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const DISPUTE_COOLDOWN_MS = DAY_MS;

export function canDispute({ status, lastDisputedAt }: Debt, now: Instant): boolean {
  const isInCooldown = lastDisputedAt && isWithinDuration(lastDisputedAt, DISPUTE_COOLDOWN_MS, now);
  return isOpenStatus(status) && !isInCooldown;
}

/** The debtor's report that something is wrong. The status and the reminders do not change. */
export function applyDispute(debt: Debt, message: string, context: RuleContext): Changes {
  const values = { disputedAt: context.now, lastDisputedAt: context.now, disputeMessage: message };
  return {
    updatedDebts: [updateDebt(debt, values, context)],
    events: [{ type: 'disputed', actor: 'debtor', debt, detail: message }],
    alerts: [{ type: 'disputed', debt }],
  };
}

export function applyDisputeDismissal(debt: Debt, context: RuleContext): Changes {
  return debt.disputedAt ? { updatedDebts: [updateDebt(debt, NO_DISPUTE, context)] } : {};
}
