import type { PreparedReminder } from './prepareReminders';
import type { SendAcknowledgement, ServerContext } from '../../services';
import { getReminderContent } from '../messages/reminderContent';
import { composeReminderEmail } from '../messages/reminderEmail';
import { composeReminderSms } from '../messages/reminderSms';

interface SendResult extends SendAcknowledgement {
  result: 'sent' | 'failed';
  error: string | null;
}

export interface SendAttempt extends PreparedReminder {
  sendResult: SendResult;
}

const MAX_ERROR_LENGTH = 500;

function sendMessage(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendAcknowledgement> {
  const content = getReminderContent(reminder, context.getPublicUrl());
  if (reminder.channel === 'email') {
    const isLowPriority = reminder.items.every(({ delivery }) => !delivery.isImmediate);
    return context.emailSender.sendEmail({ ...composeReminderEmail(content), isLowPriority });
  }
  if (!context.smsSender) {
    throw new Error('channel is sms, but smsSender is null');
  }
  return context.smsSender.sendSms(composeReminderSms(content));
}

/** Never rejects: a failure is part of the attempt. */
export async function attemptSend(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendAttempt> {
  try {
    const { providerMessageId } = await sendMessage(context, reminder);
    return { ...reminder, sendResult: { result: 'sent', providerMessageId, error: null } };
  } catch (cause) {
    // The text comes from the provider, and PostgreSQL cannot store NUL or an unpaired surrogate.
    const error = String(cause).replaceAll('\0', '').slice(0, MAX_ERROR_LENGTH).toWellFormed();
    const { ownerId, channel } = reminder;
    context.logger.warn({ ownerId, channel, error }, 'A reminder could not be sent');
    return { ...reminder, sendResult: { result: 'failed', providerMessageId: null, error } };
  }
}
