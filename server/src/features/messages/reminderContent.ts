import { type Debt, isDebtOverdue } from '@dueleaf/domain';

import { getTextLocale } from '../../i18n/locales';
import type { PreparedReminder } from '../reminders/prepareReminders';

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
  to: string;
  replyTo?: string;
  lenderName: string;
  debtorName: string;
  debts: DebtSummary[];
  unsubscribeUrl: string;
}

function selectWording({ items, localDate }: PreparedReminder): ReminderContent['wording'] {
  if (items.length > 1) {
    return 'digest';
  }
  if (items.some((item) => item.debt.isFirstNotice)) {
    return 'first';
  }
  return items.some((item) => isDebtOverdue(item.debt, localDate)) ? 'overdue' : 'upcoming';
}

export function getReminderContent(reminder: PreparedReminder, publicUrl: string): ReminderContent {
  const { lender, debtor, items, recipient } = reminder;
  return {
    wording: selectWording(reminder),
    locale: getTextLocale(lender.locale, debtor.language),
    to: recipient.address,
    // An unverified address may belong to someone else.
    replyTo: lender.emailVerifiedAt && lender.email ? lender.email : undefined,
    lenderName: lender.displayName,
    debtorName: debtor.name,
    debts: items
      .map(({ debt }) => ({
        ...debt,
        isOverdue: isDebtOverdue(debt, reminder.localDate),
        debtUrl: `${publicUrl}/d/${debt.viewToken}`,
      }))
      .sort((left, right) => left.dueDate.localeCompare(right.dueDate)),
    unsubscribeUrl: `${publicUrl}/u/${recipient.unsubscribeToken}`,
  };
}
