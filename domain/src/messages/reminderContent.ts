import type { User } from '../accounts/userSchemas';
import type { CalendarDate } from '../dates/calendarDate';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { isDebtOverdue } from '../debts/debtStatus';
import type { Channel } from '../reminders/reminderSettings';
import { getTextLocale } from '../text/languages';

export interface ReminderSubject {
  lender: Pick<User, 'displayName' | 'locale' | 'email' | 'emailVerified'>;
  debtor: Debtor;
  channel: Channel;
  debts: Debt[];
  today: CalendarDate;
  unsubscribeToken: string;
}

export interface DebtSummary extends Pick<
  Debt,
  'title' | 'outstandingMinor' | 'currency' | 'dueDate'
> {
  isOverdue: boolean;
  debtUrl: string;
}

/** What a reminder says, on any channel. */
export interface ReminderContent {
  /** `digest` lists several debts. Every other wording has exactly one. */
  wording: 'first' | 'upcoming' | 'overdue' | 'digest';
  locale: string;
  replyTo?: string;
  lenderName: string;
  debtorName: string;
  debts: DebtSummary[];
  unsubscribeUrl: string;
}

function selectWording({ debts, channel, today }: ReminderSubject): ReminderContent['wording'] {
  if (debts.length > 1) {
    return 'digest';
  }
  if (debts.some((debt) => !debt.sentChannels.includes(channel))) {
    return 'first';
  }
  return debts.some((debt) => isDebtOverdue(debt, today)) ? 'overdue' : 'upcoming';
}

export function buildReminderContent(subject: ReminderSubject, publicUrl: string): ReminderContent {
  const { lender, debtor, debts, today, unsubscribeToken } = subject;

  return {
    wording: selectWording(subject),
    locale: getTextLocale(lender.locale, debtor.language),
    // An unverified address may belong to someone else.
    replyTo: lender.emailVerified && lender.email ? lender.email : undefined,
    lenderName: lender.displayName,
    debtorName: debtor.name,
    debts: debts
      .map((debt) => ({
        ...debt,
        isOverdue: isDebtOverdue(debt, today),
        debtUrl: `${publicUrl}/d/${debt.viewToken}`,
      }))
      .sort((left, right) => left.dueDate.localeCompare(right.dueDate)),
    unsubscribeUrl: `${publicUrl}/u/${unsubscribeToken}`,
  };
}
