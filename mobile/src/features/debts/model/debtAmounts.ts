import type { Balance, Debt } from '@dueleaf/domain';

/** Returns the sum of the debt's payments, or undefined if it has none. */
export function getPaidAmount({
  amountMinor,
  outstandingMinor,
  currency,
}: Debt): Balance | undefined {
  return outstandingMinor < amountMinor
    ? { currency, amountMinor: amountMinor - outstandingMinor }
    : undefined;
}

/** Returns the amount that the debt's status refers to: what is owed, was cancelled or was paid. */
export function getDisplayedAmountMinor(debt: Debt): number {
  return debt.status === 'paid' ? debt.amountMinor : debt.outstandingMinor;
}
