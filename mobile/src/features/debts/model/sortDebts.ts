import { type Debt, getNextDueDate, sortByKey } from '@dueleaf/domain';

import { getDisplayedAmountMinor } from './debtAmounts';
import { sortByAmount, type Valuation } from '../../../shared/money/sortByAmount';
import { sortOpenFirst } from '../../../shared/offline/account/sortOpenFirst';

export const DEBT_ORDERS = ['newest', 'dueDate', 'amount'] as const;
export type DebtOrder = (typeof DEBT_ORDERS)[number];

/** Sorts by `getNextDueDate` and then by `createdAt`, earliest first. */
export function sortByNextDueDate(debts: readonly Debt[]): Debt[] {
  return sortByKey(debts, (debt) => `${getNextDueDate(debt)} ${debt.createdAt} ${debt.id}`);
}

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
