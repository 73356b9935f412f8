import { getInitialSchedule } from './debtSchedule';
import { listDueDebts } from './scheduleRepository';
import { isInSendWindow } from './sendWindow';
import { enqueueJobs, type JobPayloads } from '../../jobs/jobQueue';
import type { ServerContext } from '../../services';
import { type LenderTransaction, runLenderTransaction } from '../accounts/lenderTransaction';
import { updateDebtRow, updateDebtRows } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';
import { deleteExpiredReceipts } from '../receipts/receiptRepository';
import { createNextCycle } from '../series/createNextCycle';
import { listDueSeriesRows } from '../series/seriesRepository';

interface BatchResult {
  hasMore: boolean;
  /** A debt has started within the send window, as happens after downtime. */
  hasDueReminders: boolean;
}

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

async function reportUnansweredClaims(transaction: LenderTransaction): Promise<number> {
  const debts = await listDueDebts(transaction, 'claimAlertAt', BATCH_SIZE);
  for (const { id } of debts) {
    await updateDebtRow(transaction, id, { claimAlertAt: null });
    await notifyLender(transaction, id, { type: 'claim_unanswered' });
  }
  return debts.length;
}

async function applyDueChanges(transaction: LenderTransaction): Promise<BatchResult> {
  const cycleCount = await createDueCycles(transaction);
  const activationCount = await activateDueDebts(transaction);
  const alertCount = await reportUnansweredClaims(transaction);
  await deleteExpiredReceipts(transaction);

  const isWindowOpen = isInSendWindow(transaction.now, transaction.lender.timeZone);
  return {
    // After downtime, a series can have further cycles due.
    hasMore: cycleCount > 0 || activationCount === BATCH_SIZE || alertCount === BATCH_SIZE,
    hasDueReminders: isWindowOpen && cycleCount + activationCount > 0,
  };
}

/** The job that applies everything due for one lender, except reminders. */
export async function advanceSchedule(
  context: ServerContext,
  { ownerId }: JobPayloads['advanceSchedule'],
): Promise<void> {
  let result: BatchResult | undefined;
  do {
    result = await runLenderTransaction(context, ownerId, applyDueChanges);
    if (result?.hasDueReminders) {
      await enqueueJobs(context.database, 'remindDueDebtors', [{ source: 'reminders' }]);
    }
  } while (result?.hasMore);
}
