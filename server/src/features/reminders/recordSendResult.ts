import { deleteDeliveries, type Delivery, postponeDeliveries } from './deliveryRepository';
import type { PreparedReminder } from './prepareReminder';
import { queueDeliveries } from './queueReminders';
import { findReminderState, insertReminder, type ReminderState } from './reminderRepository';
import type { SendAcknowledgement } from '../../services';
import { addMilliseconds, HOUR_MS } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { updateDebtRow } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';
import { releaseMessage } from '../recipients/dailyLimits';
import { getNewIntervalSchedule } from '../schedule/debtSchedule';
import { moveIntoSendWindow } from '../schedule/sendWindow';

export type SendResult =
  ({ result: 'sent' } & SendAcknowledgement) | { result: 'failed'; error: string };

const RETRY_DELAY_MS = HOUR_MS;

async function handleSuccess(
  transaction: LenderTransaction,
  debt: ReminderState,
  delivery: Delivery,
): Promise<void> {
  const wasPending = (await deleteDeliveries(transaction, [delivery])) > 0;
  // A retry can run before the scheduler has queued a due reminder, which the new interval replaces.
  if (wasPending && debt.nextReminderAt !== null && debt.nextReminderAt <= transaction.now) {
    const otherChannels = debt.channels.filter((channel) => channel !== delivery.channel);
    await queueDeliveries(transaction, [{ ...debt, channels: otherChannels }]);
  }
  await updateDebtRow(transaction, debt.id, {
    failedChannels: debt.failedChannels.filter((channel) => channel !== delivery.channel),
    // A write that made the delivery obsolete during the send has set its own schedule.
    ...(wasPending ? getNewIntervalSchedule(transaction, debt) : {}),
  });
}

async function handleFailure(
  transaction: LenderTransaction,
  debt: ReminderState,
  delivery: Delivery,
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

  const wasPending = (await deleteDeliveries(transaction, [delivery])) > 0;
  if (wasPending) {
    await notifyLender(transaction, debt.id, {
      type: 'reminder_failed',
      channel: delivery.channel,
    });
  }
}

/** The lender was not locked during the send, so each debt may have changed or been deleted. */
export async function recordSendResult(
  transaction: LenderTransaction,
  { items, recipient, localDate }: PreparedReminder,
  sendResult: SendResult,
): Promise<void> {
  const isSent = sendResult.result === 'sent';
  const type = isSent ? 'reminder_sent' : 'reminder_failed';
  const handleResult = isSent ? handleSuccess : handleFailure;
  if (!isSent) {
    await releaseMessage(transaction, recipient.id, localDate);
  }

  for (const { delivery, debt: debtAsSent } of items) {
    const { debtId, channel } = delivery;
    const currentDebt = await findReminderState(transaction, debtId);
    if (currentDebt) {
      await insertReminder(transaction, {
        ...sendResult,
        debtId,
        channel,
        recipientId: recipient.id,
      });
      await insertAuditEvent(transaction, debtAsSent, { type, actor: 'system', detail: channel });
      await handleResult(transaction, currentDebt, delivery);
    }
  }
}
