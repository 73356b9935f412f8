import type { SendTarget } from './deliveryRepository';
import { type PreparedReminder, prepareReminder } from './prepareReminder';
import { recordSendResult, type SendResult } from './recordSendResult';
import { runExclusiveJob } from '../../database/advisoryLock';
import type { SendAcknowledgement, ServerContext } from '../../services';
import { runLenderTransaction } from '../accounts/lenderTransaction';
import { getReminderContent } from '../messages/reminderContent';
import { composeReminderEmail } from '../messages/reminderEmail';
import { composeReminderSms } from '../messages/reminderSms';

const MAX_ERROR_LENGTH = 500;

function sendMessage(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendAcknowledgement> {
  const content = getReminderContent(reminder, context.getPublicUrl());
  if (reminder.recipient.channel === 'email') {
    return context.emailSender.sendEmail(composeReminderEmail(content));
  }
  if (!context.smsSender) {
    throw new Error('channel is sms, but smsSender is null');
  }
  return context.smsSender.sendSms(composeReminderSms(content));
}

async function attemptSend(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendResult> {
  try {
    return { result: 'sent', ...(await sendMessage(context, reminder)) };
  } catch (cause) {
    // The text comes from the provider, and PostgreSQL cannot store a NUL character.
    const error = String(cause).replaceAll('\0', '').slice(0, MAX_ERROR_LENGTH);
    const { ownerId, channel } = reminder.recipient;
    context.logger.warn({ ownerId, channel, error }, 'A reminder could not be sent');
    return { result: 'failed', error };
  }
}

/** Returns whether more may be due. */
async function sendNextReminder(context: ServerContext, target: SendTarget): Promise<boolean> {
  const reminder = await runLenderTransaction(context, target.ownerId, (transaction) =>
    prepareReminder(transaction, target),
  );
  if (!reminder) {
    return false;
  }

  const sendResult = await attemptSend(context, reminder);

  await runLenderTransaction(context, target.ownerId, (transaction) =>
    recordSendResult(transaction, reminder, sendResult),
  );
  return reminder.hasMore;
}

/**
 * The job that sends what is due for one debtor on one channel. While it waits for the provider it
 * holds only the advisory lock, which no request takes. A delivery stays pending until its result
 * is recorded, so a crash can repeat the message in flight but cannot lose it.
 */
export async function sendReminders(context: ServerContext, target: SendTarget): Promise<void> {
  const lockName = `sendReminders:${target.debtorId}:${target.channel}`;
  await runExclusiveJob(context.database, lockName, async (connection) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await sendNextReminder({ ...context, database: connection }, target);
    }
  });
}
