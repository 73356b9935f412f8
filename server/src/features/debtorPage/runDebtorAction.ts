import { findLinkedDebt, type LinkedDebt } from './debtLinkRepository';
import type { ServerContext } from '../../services';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';

/** Runs `action` on the debt's state under its lender's lock, unless the link was revoked meanwhile. */
export async function runDebtorAction(
  context: ServerContext,
  { ownerId, viewToken }: Pick<LinkedDebt, 'ownerId' | 'viewToken'>,
  action: (transaction: LenderTransaction, debt: LinkedDebt) => Promise<void>,
): Promise<void> {
  await runLenderTransaction(context, ownerId, async (transaction) => {
    const debt = await findLinkedDebt(transaction.database, viewToken);
    if (debt) {
      await action(transaction, debt);
    }
  });
}
