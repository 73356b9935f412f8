import { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';

export const DEBT_STATUSES = ['scheduled', 'active', 'claimed', 'paid', 'cancelled'] as const;
export const debtStatusSchema = z.enum(DEBT_STATUSES);
export type DebtStatus = z.infer<typeof debtStatusSchema>;

/** Statuses that count towards the free plan's limit and block the deletion of a debtor. */
export const OPEN_STATUSES: readonly DebtStatus[] = ['scheduled', 'active', 'claimed'];

/** Statuses that count in the balance. */
const UNPAID_STATUSES: readonly DebtStatus[] = ['active', 'claimed'];

/** Each action is also the last path segment of its route. */
export const LENDER_STATUS_ACTIONS = ['mark-paid', 'confirm', 'reject', 'cancel'] as const;
export type LenderStatusAction = (typeof LENDER_STATUS_ACTIONS)[number];
type StatusAction = LenderStatusAction | 'claim';

const STATUS_TRANSITIONS: Record<StatusAction, { from: readonly DebtStatus[]; to: DebtStatus }> = {
  claim: { from: ['active'], to: 'claimed' },
  confirm: { from: ['claimed'], to: 'paid' },
  reject: { from: ['claimed'], to: 'active' },
  'mark-paid': { from: UNPAID_STATUSES, to: 'paid' },
  cancel: { from: OPEN_STATUSES, to: 'cancelled' },
};

/** Returns null when `action` is not allowed in `status`. `confirm` assumes a claim in full. */
export function getNextStatus(status: DebtStatus, action: StatusAction): DebtStatus | null {
  const transition = STATUS_TRANSITIONS[action];
  return transition.from.includes(status) ? transition.to : null;
}

export function getInitialStatus(
  startDate: CalendarDate,
  today: CalendarDate,
): 'scheduled' | 'active' {
  return startDate > today ? 'scheduled' : 'active';
}

export function isOpenStatus(status: DebtStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isUnpaidStatus(status: DebtStatus): boolean {
  return UNPAID_STATUSES.includes(status);
}
