import { deleteDebtRow } from './debtRepository';
import { throwNotFound } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';

/** The debt's events, reminders and pending deliveries cascade. Its series continues. */
export async function deleteDebt(transaction: LenderTransaction, id: string): Promise<void> {
  const wasDeleted = await deleteDebtRow(transaction, id);
  if (!wasDeleted) {
    throwNotFound('debt', id);
  }
}
