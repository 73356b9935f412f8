import { throwInvalidStatus } from '../api/ApiError';
import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import { isOpenStatus } from '../debts/debtStatus';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** The debtor's confirmation that the debt's amount and installments are right. */
export function applyAcknowledgement(debt: Debt, context: RuleContext): Changes {
  if (!isOpenStatus(debt.status)) {
    throwInvalidStatus('acknowledge', debt.status);
  }
  if (debt.acknowledgedAt) {
    return {};
  }

  return {
    updatedDebts: [updateDebt(debt, { acknowledgedAt: context.now }, context)],
    events: [{ type: 'acknowledged', actor: 'debtor', debt }],
  };
}
