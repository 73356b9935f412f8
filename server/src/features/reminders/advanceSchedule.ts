import { advanceDebts } from '@dueleaf/domain';

import { listDueChannels } from './deliveryRepository';
import { listDebtsToAdvance } from './scheduleRepository';
import { type LenderTransaction, runLenderTransaction } from '../../database/lenderTransaction';
import type { JobPayloads } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { enqueueReminderJobs } from '../debts/enqueueReminderJobs';
import { listDueSeries } from '../debts/repositories/seriesRepository';
import { saveChanges } from '../debts/saveChanges';
import { createNextCycle } from '../debts/seriesWrites';
import { deleteExpiredReceipts } from '../receipts/receiptRepository';

/** Bounds the memory of one transaction and the time for which it blocks the lender's requests. */
const RECORDS_PER_TRANSACTION = 200;

/** Returns whether more records may be due. */
async function advanceDueRecords(transaction: LenderTransaction): Promise<boolean> {
  // Due cycles are created before `advanceDebts` runs, so that a digest includes their debts.
  const dueSeries = await listDueSeries(transaction, RECORDS_PER_TRANSACTION);
  for (const series of dueSeries) {
    await createNextCycle(transaction, series);
  }
  if (dueSeries.length > 0) {
    return true;
  }

  const debts = await listDebtsToAdvance(transaction, RECORDS_PER_TRANSACTION);
  await saveChanges(transaction, advanceDebts(debts, transaction));
  if (debts.length >= RECORDS_PER_TRANSACTION) {
    return true;
  }

  await enqueueReminderJobs(transaction, await listDueChannels(transaction));
  await deleteExpiredReceipts(transaction);
  return false;
}

/** The job that advances one lender's due series and debts, and enqueues their reminder jobs. */
export async function advanceSchedule(
  context: ServerContext,
  { ownerId }: JobPayloads['advanceSchedule'],
): Promise<void> {
  let hasMore: boolean | undefined = true;
  while (hasMore) {
    hasMore = await runLenderTransaction(context, ownerId, advanceDueRecords);
  }
}
