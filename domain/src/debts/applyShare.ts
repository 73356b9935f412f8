import type { DebtActionRequest } from './debtRequestSchemas';
import type { Debt } from './debtSchemas';
import { updateDebt } from './debtState';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** Records that the lender has passed the debt's link on through one of their own apps. */
export function applyShare(
  debt: Debt,
  { expected }: DebtActionRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(debt, expected);
  return {
    updatedDebts: [updateDebt(debt, { disclosedAt: debt.disclosedAt ?? context.now }, context)],
    events: [{ type: 'shared', actor: 'lender', debt }],
  };
}
