import { fillTemplate, getMessageTexts } from './messageTexts';
import type { ReminderContent } from './reminderContent';
import { formatDate } from '../dates/formatDate';
import { formatAmount } from '../money/formatAmount';
import { isolateText } from '../text/displayText';

interface EmailDebt {
  title: string;
  amount: string;
  due: string;
  isOverdue: boolean;
  debtUrl: string;
}

/** The plain text of an email, and its parts for the HTML template. */
export interface ReminderEmail {
  subject: string;
  text: string;
  greeting: string;
  introduction: string;
  debts: EmailDebt[];
  linkLabel: string;
  alreadyPaid: string;
  footer: string;
  unsubscribeLabel: string;
}

export function composeReminderEmail(content: ReminderContent): ReminderEmail {
  const { wording, locale, replyTo, unsubscribeUrl } = content;
  const texts = getMessageTexts(locale).email;

  const debts = content.debts.map((debt) => ({
    title: isolateText(debt.title),
    amount: formatAmount(debt.outstandingMinor, debt.currency, locale),
    due: fillTemplate(debt.isOverdue ? texts.wasDueOn : texts.dueOn, {
      dueDate: isolateText(formatDate(debt.dueDate, locale, 'long')),
    }),
    isOverdue: debt.isOverdue,
    debtUrl: debt.debtUrl,
  }));
  const values = {
    lenderName: isolateText(content.lenderName),
    debtorName: isolateText(content.debtorName),
    title: debts[0]?.title ?? '',
    debtCount: debts.length,
  };
  const parts = {
    subject: fillTemplate(texts[wording].subject, values),
    greeting: fillTemplate(texts.greeting, values),
    introduction: fillTemplate(texts[wording].introduction, values),
    linkLabel: texts.viewDetails,
    alreadyPaid: fillTemplate(texts.alreadyPaid, values),
    footer: fillTemplate(replyTo ? texts.sentByWithReply : texts.sentBy, values),
    unsubscribeLabel: texts.unsubscribe,
  };

  const paragraphs = [
    parts.greeting,
    parts.introduction,
    ...debts.map(
      ({ title, amount, due, debtUrl }) =>
        `${title}\n${amount}\n${due}\n${parts.linkLabel}: ${debtUrl}`,
    ),
    parts.alreadyPaid,
    `${parts.footer}\n${parts.unsubscribeLabel}: ${unsubscribeUrl}`,
  ];
  return { ...parts, debts, text: `${paragraphs.join('\n\n')}\n` };
}
