import {
  buildReminderContent,
  composeReminderEmail,
  composeReminderSms,
  type ReminderContent,
} from '@dueleaf/domain';

import type { PreparedReminder } from './prepareReminder';
import type { EmailMessage, SendAcknowledgement, ServerContext } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';

export interface SendResult extends SendAcknowledgement {
  result: 'sent' | 'failed';
  error: string | null;
}

const MAX_ERROR_LENGTH = 500;

export function renderReminderEmail(to: string, content: ReminderContent): EmailMessage {
  const { wording, locale, replyTo, unsubscribeUrl } = content;
  const email = composeReminderEmail(content);
  const templateName = wording === 'digest' ? 'emails/digest' : 'emails/reminder';
  const html = renderTemplate(templateName, locale, email);

  return { to, replyTo, unsubscribeUrl, subject: email.subject, text: email.text, html };
}

function sendMessage(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendAcknowledgement> {
  const content = buildReminderContent(reminder, context.getPublicUrl());

  if (reminder.channel === 'email') {
    return context.emailSender.sendEmail(renderReminderEmail(reminder.address, content));
  }
  if (!context.smsSender) {
    throw new Error('channel is sms, but smsSender is null');
  }
  return context.smsSender.sendSms({ to: reminder.address, text: composeReminderSms(content) });
}

/** Never rejects. An error is returned as `result: 'failed'`. */
export async function attemptSend(
  context: ServerContext,
  reminder: PreparedReminder,
): Promise<SendResult> {
  try {
    const { providerMessageId } = await sendMessage(context, reminder);
    return { result: 'sent', providerMessageId, error: null };
  } catch (cause) {
    // The text comes from the provider, and PostgreSQL cannot store NUL or an unpaired surrogate.
    const error = String(cause).replaceAll('\0', '').slice(0, MAX_ERROR_LENGTH).toWellFormed();
    const { debtor, channel } = reminder;
    context.logger.warn(
      { ownerId: debtor.ownerId, channel, error },
      'A reminder could not be sent',
    );
    return { result: 'failed', providerMessageId: null, error };
  }
}
