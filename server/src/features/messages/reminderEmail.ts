import { formatAmount, isolateText } from '@dueleaf/domain';

import type { ReminderContent } from './reminderContent';
import { formatDate } from '../../i18n/formatDate';
import { getTranslator } from '../../i18n/translator';
import type { EmailMessage } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';

export function composeReminderEmail(content: ReminderContent): EmailMessage {
  const { wording, locale, to, replyTo, debtUrl, unsubscribeUrl } = content;
  const t = getTranslator(locale);
  const values = {
    lenderName: isolateText(content.lenderName),
    debtorName: isolateText(content.debtorName),
    title: isolateText(content.title),
    amount: formatAmount(content.outstandingMinor, content.currency, locale),
    dueDate: isolateText(formatDate(content.dueDate, locale, 'long')),
  };
  const texts = {
    subject: t(`email.${wording}.subject`, values),
    greeting: t('email.greeting', values),
    introduction: t(`email.${wording}.introduction`, values),
    due: t(content.isOverdue ? 'debt.wasDueOn' : 'debt.dueOn', values),
    alreadyPaid: t('email.alreadyPaid', values),
    footer: t(replyTo ? 'email.sentByWithReply' : 'email.sentBy', values),
  };

  const paragraphs = [
    texts.greeting,
    texts.introduction,
    `${values.title}\n${values.amount}\n${texts.due}`,
    `${t('email.viewDetails')}:\n${debtUrl}`,
    texts.alreadyPaid,
    `${texts.footer}\n${t('email.unsubscribe')}: ${unsubscribeUrl}`,
  ];
  return {
    to,
    replyTo,
    unsubscribeUrl,
    subject: texts.subject,
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderTemplate('emails/reminder', locale, { ...content, ...values, ...texts }),
  };
}
