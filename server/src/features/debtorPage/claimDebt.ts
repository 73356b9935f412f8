import { getNextStatus } from '@dueleaf/domain';

import type { LinkedDebt } from './debtLinkRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { changeDebtStatus } from '../debts/changeDebtStatus';
import { notifyLender } from '../notifications/notifyLender';

/** The debtor's "I've paid". A repeated or outdated submission changes nothing. */
export async function claimDebt(
  transaction: LenderTransaction,
  debt: LinkedDebt,
  message: string | null,
): Promise<void> {
  if (getNextStatus(debt.status, 'claim')) {
    await changeDebtStatus(transaction, debt.id, 'claim', message);
    await notifyLender(transaction, debt, { type: 'claimed_paid' });
  }
}
