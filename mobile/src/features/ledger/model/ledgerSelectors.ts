import { buildLedger, isOpenStatus, type Payment, sortByNextDueDate } from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectAccount,
  selectDebtsOfDebtor,
  selectTimeZone,
} from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

const selectPaymentsByDebtId = createSelector(
  [(state: RootState) => selectAccount(state).payments],
  (payments) => {
    const paymentsByDebtId: Record<string, Payment[]> = {};
    for (const payment of Object.values(payments)) {
      (paymentsByDebtId[payment.debtId] ??= []).push(payment);
    }
    return paymentsByDebtId;
  },
);

/** One debtor's ledger, newest first. */
export const selectLedgerEntries = createSelector(
  [selectDebtsOfDebtor, selectPaymentsByDebtId, selectTimeZone],
  (debts, paymentsByDebtId, timeZone) => {
    const payments = debts.flatMap(({ id }) => paymentsByDebtId[id] ?? []);
    return buildLedger(debts, payments, timeZone).reverse();
  },
);

/** One debtor's open debts, in the order in which a lump sum covers them. */
export const selectOpenDebtsOfDebtor = createSelector([selectDebtsOfDebtor], (debts) =>
  sortByNextDueDate(debts.filter(({ status }) => isOpenStatus(status))),
);
