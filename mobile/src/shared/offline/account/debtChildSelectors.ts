import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from './accountSelectors';
import { sortByNewest } from './sortRecords';
import type { RootState } from '../../store/rootState';

interface DebtChild {
  id: string;
  debtId: string;
  createdAt: string;
}

/** Returns a selector of the records in a table that belong to one debt, oldest first. */
function createChildSelector<Child extends DebtChild>(
  selectTable: (state: RootState) => Record<string, Child>,
): (state: RootState, debtId: string | undefined) => Child[] {
  return createSelector(
    [selectTable, (_state: RootState, debtId: string | undefined) => debtId],
    (table, debtId) =>
      sortByNewest(Object.values(table).filter((child) => child.debtId === debtId)).reverse(),
  );
}

export const selectPaymentsOfDebt = createChildSelector((state) => selectAccount(state).payments);
export const selectAttachmentsOfDebt = createChildSelector(
  (state) => selectAccount(state).attachments,
);
