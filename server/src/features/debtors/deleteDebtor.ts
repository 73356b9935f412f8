import { getDebtor, listChannelsInUse, markDebtorDeleted } from './debtorRepository';
import { ApiError } from '../../http/ApiError';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { deleteSeriesOfDebtor } from '../series/seriesRepository';

export async function deleteDebtor(transaction: LenderTransaction, id: string): Promise<void> {
  const debtor = await getDebtor(transaction, id);
  const channelsInUse = await listChannelsInUse(transaction, debtor.id);
  if (channelsInUse.length > 0) {
    throw new ApiError('debtor_in_use', `debtor ${id} has an open debt or an active series`);
  }

  await deleteSeriesOfDebtor(transaction, id);
  await markDebtorDeleted(transaction, id);
}
