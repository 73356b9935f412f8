import { composeTotals, type EmailTotal } from './emailTotals';
import { fillTemplate, formatDelay, getMessageTexts } from './messageTexts';
import type { DebtSummary, ReminderContent } from './reminderContent';
import type { CalendarDate } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import { formatAmount } from '../money/formatAmount';
import type { Answer } from '../replies/replySchemas';
import { isolateText } from '../text/displayText';

interface EmailDebt {
  title: string;
  amount: string;
  due: string;
  /** The installment plan and what is left in all, if the debt has a plan. */
  schedule: string | null;
  isOverdue: boolean;
  debtUrl: string;
}

/** The parts of an email, in their order. The server's HTML template lays them out. */
interface EmailParts {
  subject: string;
  greeting: string;
  answers: string[];
  introduction: string;
  personalLines: string[];
  /** Empty unless the email covers several debts. */
  totals: EmailTotal[];
  debts: EmailDebt[];
  linkLabel: string;
  statement: { label: string; url: string } | null;
  alreadyPaid: string;
  footer: string;
  unsubscribeLabel: string;
  unsubscribeUrl: string;
}

export interface ReminderEmail extends EmailParts {
  text: string;
}

function composeDebt(debt: DebtSummary, locale: string): EmailDebt {
  const texts = getMessageTexts(locale).email;
  const { installmentPlan: plan, currency, overdueDayCount } = debt;
  const formatLongDate = (date: CalendarDate): string =>
    isolateText(formatDate(date, locale, 'long'));

  return {
    title: isolateText(debt.title),
    amount: formatAmount(debt.amountMinor, currency, locale),
    due: fillTemplate(overdueDayCount > 0 ? texts.wasDueOn : texts.dueOn, {
      dueDate: formatLongDate(debt.dueDate),
      delay: formatDelay(overdueDayCount, locale),
    }),
    schedule:
      plan &&
      fillTemplate(texts.schedule, {
        installment: formatAmount(plan.amountMinor, currency, locale),
        cadence: texts.cadences[plan.cadence],
        lastDueDate: formatLongDate(debt.lastDueDate),
        outstanding: formatAmount(debt.outstandingMinor, currency, locale),
      }),
    isOverdue: overdueDayCount > 0,
    debtUrl: debt.debtUrl,
  };
}

function quoteLender(message: string, { lenderName, locale }: ReminderContent): string {
  const values = { lenderName: isolateText(lenderName), message: isolateText(message) };
  return fillTemplate(getMessageTexts(locale).email.quote, values);
}

/** The answer to a claim over several debts is stated once, with all of their titles. */
function composeAnswers(content: ReminderContent): string[] {
  const texts = getMessageTexts(content.locale).email.answers;
  const lenderName = isolateText(content.lenderName);

  const groups = new Map<string, Answer & { titles: string[] }>();
  for (const { title, answers } of content.debts) {
    for (const answer of answers) {
      const key = JSON.stringify([answer.type, answer.message]);
      groups.set(key, {
        ...answer,
        titles: [...(groups.get(key)?.titles ?? []), isolateText(title)],
      });
    }
  }

  return [...groups.values()].flatMap(({ type, message, titles }) => [
    fillTemplate(texts[type], { lenderName, title: titles.join(', ') }),
    ...(message ? [quoteLender(message, content)] : []),
  ]);
}

function formatPlainText(parts: EmailParts): string {
  const { totals, debts, statement } = parts;
  const paragraphs = [
    parts.greeting,
    ...parts.answers,
    parts.introduction,
    ...parts.personalLines,
    ...totals.map(({ label, amount, paymentLines }) =>
      [`${label}: ${amount}`, ...paymentLines.map((line) => `${line.label}: ${line.text}`)].join(
        '\n',
      ),
    ),
    ...debts.map(({ title, amount, due, schedule, debtUrl }) =>
      [title, amount, due, schedule, `${parts.linkLabel}: ${debtUrl}`].filter(Boolean).join('\n'),
    ),
    ...(statement ? [`${statement.label}: ${statement.url}`] : []),
    parts.alreadyPaid,
    `${parts.footer}\n${parts.unsubscribeLabel}: ${parts.unsubscribeUrl}`,
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

export function composeReminderEmail(content: ReminderContent): ReminderEmail {
  const { wording, tone, locale, replyTo, statementUrl } = content;
  const texts = getMessageTexts(locale).email;

  const debts = content.debts.map((debt) => composeDebt(debt, locale));
  const values = {
    lenderName: isolateText(content.lenderName),
    debtorName: isolateText(content.debtorName),
    title: debts[0]?.title ?? '',
    debtCount: debts.length,
  };
  const parts = {
    subject: fillTemplate(texts[tone][wording].subject, values),
    greeting: fillTemplate(texts.greeting, values),
    answers: composeAnswers(content),
    introduction: fillTemplate(texts[tone][wording].introduction, values),
    personalLines: content.personalLines.map((line) => quoteLender(line, content)),
    totals: wording === 'digest' ? composeTotals(content) : [],
    debts,
    linkLabel: texts.viewDetails,
    statement: statementUrl ? { label: texts.viewStatement, url: statementUrl } : null,
    alreadyPaid: fillTemplate(texts.alreadyPaid, values),
    footer: fillTemplate(replyTo ? texts.sentByWithReply : texts.sentBy, values),
    unsubscribeLabel: texts.unsubscribe,
    unsubscribeUrl: content.unsubscribeUrl,
  };
  return { ...parts, text: formatPlainText(parts) };
}
