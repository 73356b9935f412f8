import { type CalendarDate, type Currency, isDebtOverdue } from '@dueleaf/domain';

import type { PreparedReminder } from '../reminders/prepareReminder';

/** What a reminder says, on any channel. */
export interface ReminderContent {
  wording: 'first' | 'upcoming' | 'overdue';
  isOverdue: boolean;
  locale: string;
  to: string;
  replyTo?: string;
  lenderName: string;
  debtorName: string;
  title: string;
  outstandingMinor: number;
  currency: Currency;
  dueDate: CalendarDate;
  debtUrl: string;
  unsubscribeUrl: string;
}

export function getReminderContent(reminder: PreparedReminder, publicUrl: string): ReminderContent {
  const { lender, debtor, debt, recipient } = reminder;
  const isOverdue = isDebtOverdue(debt, reminder.localDate);
  const followUpWording = isOverdue ? 'overdue' : 'upcoming';
  return {
    wording: reminder.isFirstNotice ? 'first' : followUpWording,
    isOverdue,
    locale: lender.locale,
    to: reminder.address,
    // An unverified address may belong to someone else.
    replyTo: lender.emailVerifiedAt && lender.email ? lender.email : undefined,
    lenderName: lender.displayName,
    debtorName: debtor.name,
    title: debt.title,
    outstandingMinor: debt.outstandingMinor,
    currency: debt.currency,
    dueDate: debt.dueDate,
    debtUrl: `${publicUrl}/d/${debt.viewToken}`,
    unsubscribeUrl: `${publicUrl}/u/${recipient.unsubscribeToken}`,
  };
}
