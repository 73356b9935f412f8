import { deleteDebtRow, findDebtRow } from './debtRepository';
import { throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { applyDebtDeletionToSeries } from '../series/seriesOfDebt';

/** The rows that belong to the debt cascade. */
export async function deleteDebt(transaction: LenderTransaction, id: string): Promise<void> {
  const debt = (await findDebtRow(transaction, id)) ?? throwNotFound('debt', id);
  await deleteDebtRow(transaction, id);
  await applyDebtDeletionToSeries(transaction, debt);
}
