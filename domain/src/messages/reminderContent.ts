import type { User } from '../accounts/userSchemas';
import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import {
  getAmountDueMinor,
  getNextDueDate,
  isDebtOverdue,
  sortByNextDueDate,
} from '../installments/installments';
import type { PaymentMethod } from '../payments/paymentMethodSchemas';
import { findDelivery } from '../reminders/deliveries';
import type { Channel, ReminderTone } from '../reminders/reminderSettings';
import type { Answer } from '../replies/replySchemas';
import { getTextLocale } from '../text/languages';

export interface ReminderSubject {
  lender: Pick<User, 'displayName' | 'locale' | 'email' | 'emailVerified' | 'paymentMethods'>;
  debtor: Debtor;
  channel: Channel;
  debts: Debt[];
  today: CalendarDate;
  unsubscribeToken: string;
}

export interface DebtSummary extends Pick<
  Debt,
  'title' | 'currency' | 'outstandingMinor' | 'installmentPlan'
> {
  /** The amount due. */
  amountMinor: number;
  /** The date of the next uncovered installment, if the debt has a plan. */
  dueDate: CalendarDate;
  lastDueDate: CalendarDate;
  /** 0 unless the debt is overdue. */
  overdueDayCount: number;
  answers: Answer[];
  debtUrl: string;
}

/** What a reminder says, on any channel. */
export interface ReminderContent {
  /** `digest` lists several debts. Every other wording has exactly one. */
  wording: 'first' | 'upcoming' | 'overdue' | 'digest';
  tone: ReminderTone;
  locale: string;
  replyTo?: string;
  lenderName: string;
  debtorName: string;
  personalLines: string[];
  debts: DebtSummary[];
  paymentMethods: PaymentMethod[];
  statementUrl: string | null;
  unsubscribeUrl: string;
}

function selectWording({ debts, channel, today }: ReminderSubject): ReminderContent['wording'] {
  if (debts.length > 1) {
    return 'digest';
  }

  const isFirst = debts.some((debt) => !debt.sentChannels.includes(channel));
  if (!debts.some((debt) => isDebtOverdue(debt, today))) {
    return isFirst ? 'first' : 'upcoming';
  }

  // Every other `first` text asks for payment by the due date, and does not state the delay.
  const isFriendlyEmail = channel === 'email' && debts[0]?.reminderTone === 'friendly';
  return isFirst && isFriendlyEmail ? 'first' : 'overdue';
}

/** True for a digest or a scheduled email. An SMS about one debt omits the link to fit two segments. */
export function linksToStatement({
  debts,
  channel,
}: Pick<ReminderSubject, 'debts' | 'channel'>): boolean {
  const isScheduled = debts.every((debt) => !findDelivery(debt, channel)?.isImmediate);
  return debts.length > 1 || (channel === 'email' && isScheduled);
}

function summarizeDebt(
  debt: Debt,
  { lender, today }: ReminderSubject,
  publicUrl: string,
): DebtSummary {
  const { title, currency, outstandingMinor, installmentPlan } = debt;
  const dueDate = getNextDueDate(debt);

  return {
    title,
    currency,
    outstandingMinor,
    installmentPlan,
    amountMinor: getAmountDueMinor(debt, today),
    dueDate,
    lastDueDate: debt.dueDate,
    overdueDayCount: dueDate < today ? countDaysBetween(dueDate, today) : 0,
    answers: debt.unsentAnswers.map(({ type, message }) => ({
      type,
      message: lender.emailVerified ? message : null,
    })),
    debtUrl: `${publicUrl}/d/${debt.viewToken}`,
  };
}

export function getReplyAddress({
  email,
  emailVerified,
}: ReminderSubject['lender']): string | undefined {
  return emailVerified && email ? email : undefined;
}

/** The lender's own text and reply address are included only once their email is verified. */
export function buildReminderContent(subject: ReminderSubject, publicUrl: string): ReminderContent {
  const { lender, debtor, unsubscribeToken } = subject;
  const debts = sortByNextDueDate(subject.debts);
  const personalLines = new Set(debts.flatMap(({ reminderMessage }) => reminderMessage ?? []));

  return {
    wording: selectWording(subject),
    tone: debts.every(({ reminderTone }) => reminderTone === 'firm') ? 'firm' : 'friendly',
    locale: getTextLocale(lender.locale, debtor.language),
    replyTo: getReplyAddress(lender),
    lenderName: lender.displayName,
    debtorName: debtor.name,
    personalLines: lender.emailVerified ? [...personalLines] : [],
    debts: debts.map((debt) => summarizeDebt(debt, subject, publicUrl)),
    paymentMethods: lender.paymentMethods.filter(
      ({ type }) => type !== 'other' || lender.emailVerified,
    ),
    statementUrl: linksToStatement(subject) ? `${publicUrl}/s/${debtor.statementToken}` : null,
    unsubscribeUrl: `${publicUrl}/u/${unsubscribeToken}`,
  };
}
