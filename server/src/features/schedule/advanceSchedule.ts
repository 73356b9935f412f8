import { getInitialSchedule } from './debtSchedule';
import { listDebtsToActivate, listDebtsToRemind } from './scheduleRepository';
import { getNextWindowStart, isInSendWindow } from './sendWindow';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';
import { updateDebtRows } from '../debts/debtRepository';
import { listUnsentEmailCodes } from '../emailCodes/emailCodeRepository';
import { deleteExpiredReceipts } from '../receipts/receiptRepository';
import { listDueSendTargets } from '../reminders/deliveryRepository';
import { queueReminders } from '../reminders/queueReminders';
import { createNextCycle } from '../series/createNextCycle';
import { listDueSeriesRows } from '../series/seriesRepository';

/** Bounds the memory of one transaction and the time for which it blocks the lender's requests. */
const BATCH_SIZE = 200;

async function createDueCycles(transaction: LenderTransaction): Promise<number> {
  const dueSeries = await listDueSeriesRows(transaction, BATCH_SIZE);
  for (const series of dueSeries) {
    await createNextCycle(transaction, series);
  }
  return dueSeries.length;
}

async function activateDueDebts(transaction: LenderTransaction): Promise<number> {
  const { now, today, lender } = transaction;
  const debts = await listDebtsToActivate(transaction, BATCH_SIZE);
  const schedule = getInitialSchedule(today, now, lender.timeZone);
  await updateDebtRows(
    transaction,
    debts.map(({ id }) => ({ id, ...schedule })),
  );
  return debts.length;
}

async function queueDueReminders(transaction: LenderTransaction): Promise<number> {
  const { now, lender } = transaction;
  const debts = await listDebtsToRemind(transaction, BATCH_SIZE);
  if (isInSendWindow(now, lender.timeZone)) {
    await queueReminders(transaction, debts);
  } else {
    const nextReminderAt = getNextWindowStart(now, lender.timeZone);
    await updateDebtRows(
      transaction,
      debts.map(({ id }) => ({ id, nextReminderAt })),
    );
  }
  return debts.length;
}

/** Returns whether more may be due. */
async function processBatch(transaction: LenderTransaction): Promise<boolean> {
  const cycleCount = await createDueCycles(transaction);
  const activationCount = await activateDueDebts(transaction);
  const reminderCount = await queueDueReminders(transaction);
  // After downtime, a series can have further cycles due.
  if (cycleCount > 0 || activationCount === BATCH_SIZE || reminderCount === BATCH_SIZE) {
    return true;
  }

  const targets = await listDueSendTargets(transaction);
  await enqueueJobs(transaction.database, 'sendReminders', targets, 'normal');
  const unsentCodes = await listUnsentEmailCodes(transaction);
  await enqueueJobs(transaction.database, 'sendEmailCode', unsentCodes, 'high');
  await deleteExpiredReceipts(transaction);
  return false;
}

/** The job that applies everything due for one lender, and enqueues the resulting sends. */
export async function advanceSchedule(
  context: ServerContext,
  { ownerId }: JobPayloads['advanceSchedule'],
): Promise<void> {
  let hasMore: boolean | undefined = true;
  while (hasMore) {
    hasMore = await runLenderTransaction(context, ownerId, processBatch);
  }
}
