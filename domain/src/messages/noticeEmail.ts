import { fillTemplate, getMessageTexts } from './messageTexts';
import { getReplyAddress, type ReminderSubject } from './reminderContent';
import type { CalendarDate } from '../dates/calendarDate';
import { formatDate } from '../dates/formatDate';
import type { Debt } from '../debts/debtSchemas';
import { findNextInstallment } from '../installments/installments';
import { formatAmount } from '../money/formatAmount';
import type { PaymentWithDebt } from '../payments/applyPaymentDeletion';
import { sortPaymentsByDate } from '../payments/groupPayments';
import { listDistinctDebts } from '../payments/paymentNotices';
import type { Payment } from '../payments/paymentSchemas';
import { isolateText } from '../text/displayText';
import { getTextLocale } from '../text/languages';

export interface NoticeSubject extends Pick<
  ReminderSubject,
  'lender' | 'debtor' | 'unsubscribeToken'
> {
  items: PaymentWithDebt[];
}

interface NoticeDebt {
  title: string;
  paymentLines: string[];
  balance: string;
  nextInstallment: string | null;
  /** Null unless a reminder has sent the link to this address, so that `sentChannels` is complete. */
  debtUrl: string | null;
}

/** The parts of a payment notice, in their order. The server's HTML template lays them out. */
interface NoticeParts {
  subject: string;
  greeting: string;
  introduction: string;
  debts: NoticeDebt[];
  linkLabel: string;
  footer: string;
  unsubscribeLabel: string;
  unsubscribeUrl: string;
}

interface NoticeEmail extends NoticeParts {
  locale: string;
  replyTo?: string;
  text: string;
}

/** A debtor is not thanked for an amount that was forgiven. */
function selectWording(items: PaymentWithDebt[]): 'received' | 'reduced' | 'paid' | 'forgiven' {
  const kinds = items.map(({ payment }) => payment.kind);

  if (items.every(({ debt }) => debt.outstandingMinor === 0)) {
    return kinds.every((kind) => kind === 'write_off') ? 'forgiven' : 'paid';
  }
  return kinds.includes('money') ? 'received' : 'reduced';
}

function composeDebt(
  debt: Debt,
  payments: Payment[],
  locale: string,
  publicUrl: string,
): NoticeDebt {
  const texts = getMessageTexts(locale).notice;
  const { currency, outstandingMinor } = debt;
  const installment = debt.installmentPlan && findNextInstallment(debt);

  function formatLine(template: string, amountMinor: number, date: CalendarDate): string {
    return fillTemplate(template, {
      amount: formatAmount(amountMinor, currency, locale),
      date: isolateText(formatDate(date, locale, 'long')),
    });
  }

  return {
    title: isolateText(debt.title),
    paymentLines: payments
      .filter(({ debtId }) => debtId === debt.id)
      .map(({ kind, amountMinor, paidDate }) =>
        formatLine(texts.kinds[kind], amountMinor, paidDate),
      ),
    balance:
      outstandingMinor > 0
        ? fillTemplate(texts.left, { amount: formatAmount(outstandingMinor, currency, locale) })
        : texts.nothingLeft,
    nextInstallment: installment
      ? formatLine(texts.nextInstallment, installment.unpaidMinor, installment.dueDate)
      : null,
    debtUrl: debt.sentChannels.includes('email') ? `${publicUrl}/d/${debt.viewToken}` : null,
  };
}

function formatPlainText(parts: NoticeParts): string {
  const paragraphs = [
    parts.greeting,
    parts.introduction,
    ...parts.debts.map(({ title, paymentLines, balance, nextInstallment, debtUrl }) =>
      [
        title,
        ...paymentLines,
        balance,
        nextInstallment,
        debtUrl && `${parts.linkLabel}: ${debtUrl}`,
      ]
        .filter(Boolean)
        .join('\n'),
    ),
    `${parts.footer}\n${parts.unsubscribeLabel}: ${parts.unsubscribeUrl}`,
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

export function composeNoticeEmail(
  { lender, debtor, items, unsubscribeToken }: NoticeSubject,
  publicUrl: string,
): NoticeEmail {
  const locale = getTextLocale(lender.locale, debtor.language);
  const { email: texts, notice } = getMessageTexts(locale);
  const wording = notice[selectWording(items)];
  const replyTo = getReplyAddress(lender);

  const payments = sortPaymentsByDate(items.map(({ payment }) => payment));
  const debts = listDistinctDebts(items).map((debt) =>
    composeDebt(debt, payments, locale, publicUrl),
  );
  const values = {
    lenderName: isolateText(lender.displayName),
    debtorName: isolateText(debtor.name),
    topic: fillTemplate(debts.length > 1 ? notice.severalDebts : notice.oneDebt, {
      title: debts[0]?.title ?? '',
      otherCount: debts.length - 1,
    }),
  };

  const parts = {
    subject: fillTemplate(wording.subject, values),
    greeting: fillTemplate(texts.greeting, values),
    introduction: fillTemplate(wording.introduction, values),
    debts,
    linkLabel: texts.viewDetails,
    footer: fillTemplate(replyTo ? texts.sentByWithReply : texts.sentBy, values),
    unsubscribeLabel: texts.unsubscribe,
    unsubscribeUrl: `${publicUrl}/u/${unsubscribeToken}`,
  };
  return { ...parts, locale, replyTo, text: formatPlainText(parts) };
}
