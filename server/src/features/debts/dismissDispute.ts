import { getDebtRow, updateDebtRow } from './debtRepository';
import { NO_DISPUTE } from './setDebtStatus';
import type { LenderTransaction } from '../accounts/lenderTransaction';

/** The dispute remains in the audit trail. */
export async function dismissDispute(transaction: LenderTransaction, id: string): Promise<string> {
  const debt = await getDebtRow(transaction, id);
  if (debt.disputedAt) {
    await updateDebtRow(transaction, id, NO_DISPUTE);
  }
  return id;
}
