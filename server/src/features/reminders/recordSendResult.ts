import type { Debt } from '@dueleaf/domain';

import { deleteDeliveries, postponeDeliveries } from './deliveryRepository';
import type { PreparedReminder } from './prepareReminder';
import { insertReminder } from './reminderRepository';
import type { SendReceipt } from '../../services';
import { addMilliseconds, HOUR_MS } from '../../time/instants';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { updateDebtRow } from '../debts/debtRepository';
import { findDebt } from '../debts/debtResponseRepository';
import { notifyLender } from '../notifications/notifyLender';
import { releaseMessage } from '../recipients/dailyLimits';
import { getScheduleAfterSend } from '../schedule/debtSchedule';
import { moveIntoSendWindow } from '../schedule/sendWindow';

export type SendResult = ({ result: 'sent' } & SendReceipt) | { result: 'failed'; error: string };

const RETRY_DELAY_MS = HOUR_MS;

async function handleSuccess(
  transaction: LenderTransaction,
  debt: Debt,
  { delivery }: PreparedReminder,
): Promise<void> {
  const { now, lender } = transaction;
  const wasPending = (await deleteDeliveries(transaction, [delivery])) > 0;
  await updateDebtRow(transaction, debt.id, {
    failedChannels: debt.failedChannels.filter((channel) => channel !== delivery.channel),
    // A write that made the delivery obsolete during the send has set its own schedule.
    ...(wasPending ? getScheduleAfterSend(now, debt.reminderIntervalDays, lender.timeZone) : {}),
  });
}

async function handleFailure(
  transaction: LenderTransaction,
  debt: Debt,
  { delivery, recipient, localDate }: PreparedReminder,
): Promise<void> {
  const { now, lender } = transaction;
  await releaseMessage(transaction, recipient.id, localDate);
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
    await notifyLender(transaction, debt, { type: 'reminder_failed', channel: delivery.channel });
  }
}

/** The lender was not locked during the send, so the debt may have changed or been deleted. */
export async function recordSendResult(
  transaction: LenderTransaction,
  reminder: PreparedReminder,
  sendResult: SendResult,
): Promise<void> {
  const { debtId, channel } = reminder.delivery;
  const debt = await findDebt(transaction, debtId);
  if (!debt) {
    return;
  }

  const isSent = sendResult.result === 'sent';
  const recipientId = reminder.recipient.id;
  await insertReminder(transaction, { ...sendResult, debtId, channel, recipientId });
  await insertAuditEvent(transaction, reminder.debt, {
    type: isSent ? 'reminder_sent' : 'reminder_failed',
    actor: 'system',
    detail: channel,
  });

  if (isSent) {
    await handleSuccess(transaction, debt, reminder);
  } else {
    await handleFailure(transaction, debt, reminder);
  }
}
