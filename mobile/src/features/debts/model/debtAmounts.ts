import type { Debt } from '@dueleaf/domain';

/** Returns the amount that the debt's status refers to: what is owed, was cancelled or was paid. */
export function getDisplayedAmountMinor(debt: Debt): number {
  return debt.status === 'paid' ? debt.amountMinor : debt.outstandingMinor;
}
