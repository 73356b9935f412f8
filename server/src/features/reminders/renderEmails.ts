import {
  composeNoticeEmail,
  composeReminderEmail,
  type NoticeSubject,
  type ReminderContent,
} from '@dueleaf/domain';

import type { EmailMessage } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';

export function renderReminderEmail(to: string, content: ReminderContent): EmailMessage {
  const { wording, locale, replyTo, unsubscribeUrl } = content;
  const email = composeReminderEmail(content);
  const templateName = wording === 'digest' ? 'emails/digest' : 'emails/reminder';
  const html = renderTemplate(templateName, locale, email);

  return { to, replyTo, unsubscribeUrl, subject: email.subject, text: email.text, html };
}

export function renderNoticeEmail(
  to: string,
  notice: NoticeSubject,
  publicUrl: string,
): EmailMessage {
  const email = composeNoticeEmail(notice, publicUrl);
  const { locale, replyTo, unsubscribeUrl, subject, text } = email;
  const html = renderTemplate('emails/notice', locale, email);

  return { to, replyTo, unsubscribeUrl, subject, text, html };
}
