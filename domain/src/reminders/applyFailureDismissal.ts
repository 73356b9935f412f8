import type { DebtActionRequest } from '../debts/debtRequestSchemas';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** Clears `failedChannels`. The failures stay in the audit trail. */
export function applyFailureDismissal(
  debt: Debt,
  { expected }: DebtActionRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(debt, expected);
  return { updatedDebts: [updateDebt(debt, { failedChannels: [] }, context)] };
}
