import { buildLedger, groupByKey, isOpenStatus, sortByNextDueDate } from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectAccount,
  selectDebtsOfDebtor,
  selectTimeZone,
} from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

const selectPaymentsByDebtId = createSelector(
  [(state: RootState) => selectAccount(state).payments],
  (payments) => groupByKey(Object.values(payments), ({ debtId }) => debtId),
);

/** One debtor's ledger, newest first. */
export const selectLedgerEntries = createSelector(
  [selectDebtsOfDebtor, selectPaymentsByDebtId, selectTimeZone],
  (debts, paymentsByDebtId, timeZone) => {
    const payments = debts.flatMap(({ id }) => paymentsByDebtId.get(id) ?? []);
    return buildLedger(debts, payments, timeZone).reverse();
  },
);

/** One debtor's open debts, in the order in which a lump sum covers them. */
export const selectOpenDebtsOfDebtor = createSelector([selectDebtsOfDebtor], (debts) =>
  sortByNextDueDate(debts.filter(({ status }) => isOpenStatus(status))),
);
