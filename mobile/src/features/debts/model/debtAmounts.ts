import { type Balance, type Debt, isOpenStatus } from '@dueleaf/domain';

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

export function getDisplayedAmountMinor(debt: Debt): number {
  return isOpenStatus(debt.status) ? debt.outstandingMinor : debt.amountMinor;
}
