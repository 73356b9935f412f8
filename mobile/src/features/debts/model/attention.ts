import { type CalendarDate, type Debt, isDebtOverdue, isOpenStatus } from '@dueleaf/domain';

/** Most urgent first. */
export const ATTENTION_REASONS = ['claimed', 'disputed', 'failed', 'overdue'] as const;
type AttentionReason = (typeof ATTENTION_REASONS)[number];

export function isDisputed(debt: Debt): boolean {
  return isOpenStatus(debt.status) && debt.disputedAt !== null;
}

/** Returns the most urgent reason why the lender should look at `debt`, if there is one. */
export function findAttentionReason(debt: Debt, today: CalendarDate): AttentionReason | null {
  if (debt.status === 'claimed') {
    return 'claimed';
  }
  if (isDisputed(debt)) {
    return 'disputed';
  }
  if (debt.status === 'active' && debt.failedChannels.length > 0) {
    return 'failed';
  }
  return isDebtOverdue(debt, today) ? 'overdue' : null;
}
