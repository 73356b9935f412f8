import { addDays } from '@dueleaf/domain';

import { getInitialSchedule } from './debtSchedule';
import { listDebtsForDigests, listDueDebts } from './scheduleRepository';
import { getNextWindowStart, isInSendWindow } from './sendWindow';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { getStartOfDay } from '../../time/timeZones';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';
import { updateDebtRow, updateDebtRows } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';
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
  const debts = await listDueDebts(transaction, 'activatesAt', BATCH_SIZE);
  await updateDebtRows(
    transaction,
    debts.map((debt) => ({ id: debt.id, ...getInitialSchedule(transaction, debt) })),
  );
  return debts.length;
}

async function queueDueReminders(transaction: LenderTransaction): Promise<number> {
  const endOfDay = getStartOfDay(addDays(transaction.today, 1), transaction.lender.timeZone);
  const debts = await listDebtsForDigests(transaction, endOfDay, BATCH_SIZE);
  await queueReminders(transaction, debts);
  return debts.length;
}

async function postponeDueReminders(transaction: LenderTransaction): Promise<number> {
  const debts = await listDueDebts(transaction, 'nextReminderAt', BATCH_SIZE);
  const nextReminderAt = getNextWindowStart(transaction.now, transaction.lender.timeZone);
  await updateDebtRows(
    transaction,
    debts.map(({ id }) => ({ id, nextReminderAt })),
  );
  return debts.length;
}

async function reportUnansweredClaims(transaction: LenderTransaction): Promise<number> {
  const debts = await listDueDebts(transaction, 'claimAlertAt', BATCH_SIZE);
  for (const { id } of debts) {
    await updateDebtRow(transaction, id, { claimAlertAt: null });
    await notifyLender(transaction, id, { type: 'claim_unanswered' });
  }
  return debts.length;
}

/** Returns whether more may be due. */
async function processBatch(transaction: LenderTransaction): Promise<boolean> {
  const cycleCount = await createDueCycles(transaction);
  const activationCount = await activateDueDebts(transaction);
  const reminderCount = isInSendWindow(transaction.now, transaction.lender.timeZone)
    ? await queueDueReminders(transaction)
    : await postponeDueReminders(transaction);
  const alertCount = await reportUnansweredClaims(transaction);
  // After downtime, a series can have further cycles due.
  if (cycleCount > 0 || [activationCount, reminderCount, alertCount].includes(BATCH_SIZE)) {
    return true;
  }

  const targets = await listDueSendTargets(transaction);
  await enqueueJobs(transaction.database, 'sendReminders', targets, 'normal');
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
