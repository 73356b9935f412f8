import type { SendAttempt } from './attemptSend';
import {
  deleteDeliveries,
  insertDeliveries,
  type NewDelivery,
  postponeDeliveries,
  type SendTarget,
} from './deliveryRepository';
import type { ReminderItem } from './prepareReminders';
import { buildDeliveries } from './queueDeliveries';
import { insertReminders, listReminderStates, type ReminderState } from './reminderRepository';
import { addMilliseconds, HOUR_MS } from '../../time/instants';
import type { LenderBatch } from '../accounts/lenderBatch';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvents } from '../activity/activityRepository';
import { updateDebtRow, updateDebtRows } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';
import { releaseMessages } from '../recipients/dailyLimits';
import { getNewIntervalSchedule } from '../schedule/debtSchedule';
import { moveIntoSendWindow } from '../schedule/sendWindow';

/** One debt of an attempted message. `debt` is as the message described it. */
interface AttemptedItem extends ReminderItem {
  attempt: SendAttempt;
  currentDebt: ReminderState;
}

const RETRY_DELAY_MS = HOUR_MS;

function isSent(attempt: SendAttempt): boolean {
  return attempt.sendResult.result === 'sent';
}

/** The lenders were not locked during the send, so each debt may have changed or been deleted. */
async function loadItems(batch: LenderBatch, attempts: SendAttempt[]): Promise<AttemptedItem[]> {
  const items = attempts.flatMap((attempt) => attempt.items.map((item) => ({ ...item, attempt })));
  const debts = await listReminderStates(
    batch,
    items.map(({ debt }) => debt.id),
  );
  const debtsById = new Map(debts.map((debt) => [debt.id, debt]));
  return items.flatMap((item) => {
    const currentDebt = debtsById.get(item.debt.id);
    // Clients choose ids, so another lender may have taken the id of a deleted debt.
    return currentDebt?.ownerId === item.debt.ownerId ? [{ ...item, currentDebt }] : [];
  });
}

async function insertHistory(batch: LenderBatch, items: AttemptedItem[]): Promise<void> {
  await insertReminders(
    batch,
    items.map(({ debt, attempt: { ownerId, channel, recipient, sendResult } }) => ({
      ...sendResult,
      ownerId,
      debtId: debt.id,
      channel,
      recipientId: recipient.id,
    })),
  );
  await insertAuditEvents(
    batch,
    items.map(({ debt, attempt }) => ({
      debt,
      type: isSent(attempt) ? 'reminder_sent' : 'reminder_failed',
      actor: 'system',
      detail: attempt.channel,
    })),
  );
}

/** A retry can run before the scheduler has queued a due reminder, which the new interval replaces. */
function buildSkippedDeliveries(
  batch: LenderBatch,
  { currentDebt: debt, delivery }: AttemptedItem,
): NewDelivery[] {
  if (debt.nextReminderAt === null || debt.nextReminderAt > batch.now) {
    return [];
  }
  const otherChannels = debt.channels.filter((channel) => channel !== delivery.channel);
  return buildDeliveries(batch.getTransaction(debt), { ...debt, channels: otherChannels });
}

async function handleSuccesses(batch: LenderBatch, items: AttemptedItem[]): Promise<void> {
  const pendingIds = await deleteDeliveries(
    batch,
    items.map((item) => item.delivery),
  );
  const pendingItems = items.filter(({ delivery }) => pendingIds.has(delivery.id));
  await insertDeliveries(
    batch,
    pendingItems.flatMap((item) => buildSkippedDeliveries(batch, item)),
  );
  await updateDebtRows(
    batch,
    items.map(({ currentDebt: debt, delivery }) => {
      // A write that made the delivery obsolete during the send has set its own schedule.
      const { nextReminderAt, intervalStartAt } = pendingIds.has(delivery.id)
        ? getNewIntervalSchedule(batch.getTransaction(debt), debt)
        : debt;
      const failedChannels = debt.failedChannels.filter((channel) => channel !== delivery.channel);
      return { id: debt.id, failedChannels, nextReminderAt, intervalStartAt };
    }),
  );
}

async function handleFailure(
  transaction: LenderTransaction,
  { currentDebt: debt, delivery }: AttemptedItem,
): Promise<void> {
  const { now, lender } = transaction;
  await updateDebtRow(transaction, debt.id, {
    failedChannels: debt.channels.filter(
      (channel) => channel === delivery.channel || debt.failedChannels.includes(channel),
    ),
  });

  if (!delivery.isRetry) {
    const sendAt = moveIntoSendWindow(addMilliseconds(now, RETRY_DELAY_MS), lender.timeZone);
    await postponeDeliveries(transaction, [delivery], { sendAt, isRetry: true, deferral: null });
    return;
  }

  const pendingIds = await deleteDeliveries(transaction, [delivery]);
  if (pendingIds.has(delivery.id)) {
    await notifyLender(transaction, debt.id, {
      type: 'reminder_failed',
      channel: delivery.channel,
    });
  }
}

/**
 * `attempts` must have the same channel, so that no debt occurs twice. Returns the targets for which
 * further deliveries are due.
 */
export async function recordSendAttempts(
  batch: LenderBatch,
  attempts: SendAttempt[],
): Promise<SendTarget[]> {
  const failedAttempts = attempts.filter((attempt) => !isSent(attempt));
  await releaseMessages(batch, failedAttempts);

  const items = await loadItems(batch, attempts);
  const sentItems = items.filter(({ attempt }) => isSent(attempt));
  const failedItems = items.filter(({ attempt }) => !isSent(attempt));

  await insertHistory(batch, items);
  await handleSuccesses(batch, sentItems);
  for (const item of failedItems) {
    await handleFailure(batch.getTransaction(item.attempt), item);
  }
  return attempts.filter((attempt) => attempt.hasMore);
}
