import { deleteUserRow } from './userRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { removeJobsOfOwner } from '../../jobs/jobQueue';

/** Every table that holds a lender's data cascades from `users`. */
export async function deleteAccount(transaction: LenderTransaction): Promise<void> {
  await removeJobsOfOwner(transaction);
  await deleteUserRow(transaction);
}
