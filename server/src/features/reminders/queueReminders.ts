import type { Channel, Instant } from '@dueleaf/domain';

import { insertDeliveries, type NewDelivery } from './deliveryRepository';
import { enqueueJobs } from '../../jobs/jobQueue';
import { addMilliseconds, getElapsedMs, MINUTE_MS } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { type DebtRow, updateDebtRow, updateDebtRows } from '../debts/debtRepository';
import { getNewIntervalSchedule, getReminderTime } from '../schedule/debtSchedule';
import { isInSendWindow, moveIntoSendWindow } from '../schedule/sendWindow';

/** A write that arrives later than this after its `submittedAt` was queued offline. */
const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

/** Lets the rest of an offline queue, such as a correction or a payment, arrive first. */
const OFFLINE_REMINDER_DELAY_MS = 5 * MINUTE_MS;

/**
 * Creates a pending delivery for each channel of `debts`, and advances their next reminder.
 * Only `immediateChannels` ignore the send window.
 */
export async function queueReminders(
  transaction: LenderTransaction,
  debts: DebtRow[],
  immediateChannels: Channel[] = [],
): Promise<void> {
  const { now, ownerId, lender } = transaction;
  const windowTime = moveIntoSendWindow(now, lender.timeZone);

  const deliveries = debts.flatMap(({ id: debtId, debtorId, channels }) =>
    channels.map((channel): NewDelivery => {
      const isImmediate = immediateChannels.includes(channel);
      const sendAt = isImmediate ? now : windowTime;
      return { ownerId, debtId, debtorId, channel, isImmediate, sendAt };
    }),
  );
  await insertDeliveries(transaction, deliveries);

  await updateDebtRows(
    transaction,
    debts.map((debt) => ({
      id: debt.id,
      ...getNewIntervalSchedule(transaction, debt),
    })),
  );
}

/** Queues a reminder that the lender started. Its jobs run ahead of the scheduler's. */
export async function queueLenderReminder(
  transaction: LenderTransaction,
  debt: DebtRow,
  immediateChannels: Channel[],
): Promise<void> {
  await queueReminders(transaction, [debt], immediateChannels);

  const { ownerId, debtorId } = debt;
  const targets = debt.channels.map((channel) => ({ ownerId, debtorId, channel }));
  await enqueueJobs(transaction.database, 'sendReminders', targets, 'high');
}

/** Starts the reminders of a debt that the lender has just saved, unless it is scheduled or paused. */
export async function queueFirstReminder(
  transaction: LenderTransaction,
  debt: DebtRow,
  submittedAt: Instant = transaction.now,
): Promise<void> {
  const { now, lender } = transaction;
  if (debt.nextReminderAt === null) {
    return;
  }
  if (getElapsedMs(submittedAt, now) > OFFLINE_THRESHOLD_MS) {
    const delayedTime = addMilliseconds(now, OFFLINE_REMINDER_DELAY_MS);
    const nextReminderAt = getReminderTime(transaction, debt, delayedTime);
    await updateDebtRow(transaction, debt.id, { nextReminderAt });
    return;
  }

  // If nothing can leave now, the scheduler sends the first reminder at `nextReminderAt`.
  if (debt.channels.includes('email') || isInSendWindow(now, lender.timeZone)) {
    await queueLenderReminder(transaction, debt, ['email']);
  }
}
