import {
  type Balance,
  type CalendarDate,
  getArrearsMinor,
  getNextDueDate,
  isDebtOverdue,
  sumByCurrency,
} from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectDebts, selectLocalDate } from '../../../shared/offline/account/accountSelectors';

export interface Arrears {
  /** The oldest missed due date. */
  dueDate: CalendarDate;
  balances: Balance[];
}

/** Has an entry for each debtor with an overdue debt. */
export const selectArrearsByDebtorId = createSelector(
  [selectDebts, selectLocalDate],
  (debts, today) => {
    const arrearsByDebtorId: Record<string, Arrears> = {};

    for (const debt of debts.filter((item) => isDebtOverdue(item, today))) {
      const dueDate = getNextDueDate(debt);
      const previous = arrearsByDebtorId[debt.debtorId] ?? { dueDate, balances: [] };
      const balance = { currency: debt.currency, amountMinor: getArrearsMinor(debt, today) };

      arrearsByDebtorId[debt.debtorId] = {
        dueDate: dueDate < previous.dueDate ? dueDate : previous.dueDate,
        balances: sumByCurrency([...previous.balances, balance]),
      };
    }

    return arrearsByDebtorId;
  },
);
