import type { Changes, Debt, RuleContext } from '@dueleaf/domain';

import { runLenderTransaction } from '../../database/lenderTransaction';
import type { ServerContext } from '../../services';
import { findDebt } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';

/** Applies `rule` to the debt's state under its lender's lock, unless `viewToken` was replaced. */
export async function runDebtorAction(
  context: ServerContext,
  { id, ownerId, viewToken }: Debt,
  rule: (debt: Debt, context: RuleContext) => Changes,
): Promise<void> {
  const requester = `link:${viewToken}` as const;
  await runLenderTransaction({ ...context, requester }, ownerId, async (transaction) => {
    const debt = await findDebt(transaction, id);
    if (debt?.viewToken === viewToken) {
      await saveChanges(transaction, rule(debt, transaction));
    }
  });
}
