import {
  type Changes,
  type Debt,
  forecastReminders,
  type Instant,
  isOpenStatus,
  type RuleContext,
} from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../offline/account/accountSelectors';
import { getUpdatedTable } from '../offline/cache/recordsSlice';
import type { RootState } from '../store/rootState';

export interface ForecastOptions {
  /** The result of a write that is not saved yet. Its records replace the account's. */
  changes?: Changes;
  /** The number of reminder days to forecast. The default is 1. */
  dayCount?: number;
}

export const selectForecastRecords = createSelector(
  [selectAccount, (state: RootState) => state.cache.records.messageCounts],
  ({ debts, debtors, series }, messageCounts) => ({ debts, debtors, series, messageCounts }),
);

/** Returns the times of the next messages about `storedDebt`, earliest first. */
export function forecastSendTimes(
  { debts, debtors, series, messageCounts }: ReturnType<typeof selectForecastRecords>,
  storedDebt: Debt,
  context: RuleContext,
  { changes = {}, dayCount = 1 }: ForecastOptions = {},
): Instant[] {
  const debt = getUpdatedDebt(storedDebt, changes);
  const debtor = changes.updatedDebtors?.find(({ id }) => id === debt.debtorId) ??
    debtors[debt.debtorId] ?? {
      id: debt.debtorId,
      optedOutChannels: [],
      refusedChannels: [],
      refusedChannels: [],
    };
  const otherDebts = Object.values(debts)
    .filter(
      ({ id, debtorId, status }) =>
        debtorId === debtor.id && id !== debt.id && isOpenStatus(status),
    )
    .map((otherDebt) => getUpdatedDebt(otherDebt, changes));

  const changedSeries = [...(changes.newSeries ?? []), ...(changes.updatedSeries ?? [])];
  const debtorSeries = Object.values(getUpdatedTable(series, changedSeries)).filter(
    ({ debtorId }) => debtorId === debtor.id,
  );

  const input = { debt, debtor, otherDebts, series: debtorSeries, messageCounts };
  return forecastReminders(input, dayCount, context).map(({ sendAt }) => sendAt);
}

export function getUpdatedDebt(debt: Debt, { updatedDebts }: Changes): Debt {
  return updatedDebts?.find(({ id }) => id === debt.id) ?? debt;
}
