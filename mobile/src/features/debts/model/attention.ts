import {
  type CalendarDate,
  type Channel,
  type Debt,
  type Debtor,
  getNextDueDate,
  isDebtOverdue,
  isOpenStatus,
  isPromiseMissed,
  isRemindedByLender,
  removeChannels,
} from '@dueleaf/domain';

/** Most urgent first. `due` is a due or overdue debt whose reminders the lender sends. */
export const ATTENTION_REASONS = [
  'claimed',
  'disputed',
  'optedOut',
  'promiseMissed',
  'failed',
  'due',
  'overdue',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const ATTENTION_APPEARANCE = {
  claimed: { icon: 'chatbubble-ellipses-outline', tone: 'warning' },
  disputed: { icon: 'flag-outline', tone: 'warning' },
  optedOut: { icon: 'notifications-off-outline', tone: 'warning' },
  promiseMissed: { icon: 'calendar-outline', tone: 'error' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  due: { icon: 'share-outline', tone: 'info' },
  overdue: { icon: 'hourglass-outline', tone: 'error' },
} as const;

export function isDisputed(debt: Debt): boolean {
  return isOpenStatus(debt.status) && debt.disputedAt !== null;
}

/** Lists the channels of `debt` from which `debtor` has not opted out. */
export function listAcceptedChannels(debt: Debt, debtor: Debtor | undefined): Channel[] {
  return removeChannels(debt.channels, debtor?.optedOutChannels ?? []);
}

/** Returns the most urgent reason why the lender should look at `debt`, if there is one. */
export function findAttentionReason(
  debt: Debt,
  debtor: Debtor | undefined,
  today: CalendarDate,
): AttentionReason | null {
  if (debt.status === 'claimed') {
    return 'claimed';
  }
  if (isDisputed(debt)) {
    return 'disputed';
  }
  if (debt.status !== 'active') {
    return null;
  }

  if (!debt.remindersPaused && listAcceptedChannels(debt, debtor).length < debt.channels.length) {
    return 'optedOut';
  }
  if (isPromiseMissed(debt, today)) {
    return 'promiseMissed';
  }
  if (debt.failedChannels.length > 0) {
    return 'failed';
  }
  if (isRemindedByLender(debt) && getNextDueDate(debt) <= today) {
    return 'due';
  }
  return isDebtOverdue(debt, today) ? 'overdue' : null;
}
