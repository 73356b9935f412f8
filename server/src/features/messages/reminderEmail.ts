import { formatAmount, isolateText } from '@dueleaf/domain';

import type { ReminderContent } from './reminderContent';
import { formatDate } from '../../i18n/formatDate';
import { getTranslator } from '../../i18n/translator';
import type { EmailMessage } from '../../services';
import { renderTemplate } from '../../templates/renderTemplate';

export function composeReminderEmail(content: ReminderContent): EmailMessage {
  const { wording, locale, to, replyTo, unsubscribeUrl } = content;
  const t = getTranslator(locale);
  const debts = content.debts.map((debt) => ({
    ...debt,
    title: isolateText(debt.title),
    amount: formatAmount(debt.outstandingMinor, debt.currency, locale),
    due: t(debt.isOverdue ? 'debt.wasDueOn' : 'debt.dueOn', {
      dueDate: isolateText(formatDate(debt.dueDate, locale, 'long')),
    }),
  }));
  const values = {
    lenderName: isolateText(content.lenderName),
    debtorName: isolateText(content.debtorName),
    title: debts[0]?.title ?? '',
    debtCount: debts.length,
  };
  const texts = {
    subject: t(`email.${wording}.subject`, values),
    greeting: t('email.greeting', values),
    introduction: t(`email.${wording}.introduction`, values),
    alreadyPaid: t('email.alreadyPaid', values),
    footer: t(replyTo ? 'email.sentByWithReply' : 'email.sentBy', values),
  };

  const paragraphs = [
    texts.greeting,
    texts.introduction,
    ...debts.map(
      ({ title, amount, due, debtUrl }) =>
        `${title}\n${amount}\n${due}\n${t('email.viewDetails')}: ${debtUrl}`,
    ),
    texts.alreadyPaid,
    `${texts.footer}\n${t('email.unsubscribe')}: ${unsubscribeUrl}`,
  ];
  const templateName = wording === 'digest' ? 'emails/digest' : 'emails/reminder';
  return {
    to,
    replyTo,
    unsubscribeUrl,
    subject: texts.subject,
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderTemplate(templateName, locale, { ...texts, debts, unsubscribeUrl }),
  };
}
