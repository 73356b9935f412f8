import type { Debt } from '../debts/debtSchemas';
import { updateDebt } from '../debts/debtState';
import type { Changes } from '../rules/changes';
import type { RuleContext } from '../rules/ruleContext';

/** Makes the deliveries due whose `deferral` is `unverified_limit`. */
export function applyEmailVerification(debts: Debt[], context: RuleContext): Changes {
  const updatedDebts = debts.map((debt) => {
    const deliveries = debt.deliveries.map((delivery) =>
      delivery.deferral === 'unverified_limit' ? { ...delivery, sendAt: context.now } : delivery,
    );
    return updateDebt(debt, { deliveries }, context);
  });
  return { updatedDebts };
}
