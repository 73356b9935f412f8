import { addMilliseconds, DAY_MS } from '../dates/instants';
import type { Debt } from '../debts/debtSchemas';
import { setDebtStatus } from '../debts/debtState';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

const UNANSWERED_ALERT_DELAY_MS = 3 * DAY_MS;

/** The debtor's "I've paid", on an active debt. */
export function applyClaim(
  activeDebt: Debt,
  { amountMinor, message }: { amountMinor: number; message: string | null },
  context: RuleContext,
): Changes {
  const debt = {
    ...setDebtStatus(activeDebt, 'claimed', context),
    claimedAt: context.now,
    claimedAmountMinor: amountMinor,
    claimMessage: message,
    claimAlertAt: addMilliseconds(context.now, UNANSWERED_ALERT_DELAY_MS),
  };
  return {
    updatedDebts: [debt],
    events: [{ type: 'claimed_paid', actor: 'debtor', debt, detail: message, amountMinor }],
    alerts: [{ type: 'claimed_paid', debt }],
  };
}
