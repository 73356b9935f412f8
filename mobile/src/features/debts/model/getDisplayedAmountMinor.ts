import { type Debt, isOpenStatus } from '@dueleaf/domain';

/** An open debt shows what is still owed, and a closed one what was lent. */
export function getDisplayedAmountMinor(debt: Debt): number {
  return isOpenStatus(debt.status) ? debt.outstandingMinor : debt.amountMinor;
}
