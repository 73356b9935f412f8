import { type Debt, sortByNextDueDate } from '@dueleaf/domain';

import { getDisplayedAmountMinor } from './debtAmounts';
import { sortByAmount, type Valuation } from '../../../shared/money/sortByAmount';
import { sortOpenFirst } from '../../../shared/offline/account/sortOpenFirst';

export const DEBT_ORDERS = ['newest', 'dueDate', 'amount'] as const;
export type DebtOrder = (typeof DEBT_ORDERS)[number];

/** `debts` must be sorted newest first. In any other `order`, closed debts follow the open ones. */
export function sortDebts(
  debts: readonly Debt[],
  order: DebtOrder,
  valuation: Valuation,
): readonly Debt[] {
  if (order === 'newest') {
    return debts;
  }

  const sortedDebts =
    order === 'dueDate'
      ? sortByNextDueDate(debts)
      : sortByAmount(
          debts,
          (debt) => [{ currency: debt.currency, amountMinor: getDisplayedAmountMinor(debt) }],
          valuation,
        );

  return sortOpenFirst(sortedDebts);
}
