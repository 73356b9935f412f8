import { deleteDebtRow, getDebtRow } from './debtRepository';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { deleteReceiptWithoutDebts } from '../receipts/receiptRepository';
import { applyDebtDeletionToSeries } from '../series/seriesOfDebt';

/** The rows that belong to the debt cascade. */
export async function deleteDebt(transaction: LenderTransaction, id: string): Promise<void> {
  const debt = await getDebtRow(transaction, id);
  await deleteDebtRow(transaction, id);
  await applyDebtDeletionToSeries(transaction, debt);
  if (debt.receiptId) {
    await deleteReceiptWithoutDebts(transaction, debt.receiptId);
  }
}
