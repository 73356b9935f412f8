import {
  type Changes,
  CHANNELS,
  type Debt,
  type ExpectedReminder,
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

type ForecastRecords = ReturnType<typeof selectForecastRecords>;

function forecastMessages(
  { debts, debtors, series, messageCounts }: ForecastRecords,
  storedDebt: Debt,
  context: RuleContext,
  { changes = {}, dayCount = 1 }: ForecastOptions = {},
): ExpectedReminder[] {
  const debt = getUpdatedDebt(storedDebt, changes);
  const debtor = changes.updatedDebtors?.find(({ id }) => id === debt.debtorId) ??
    debtors[debt.debtorId] ?? {
      id: debt.debtorId,
      optedOutChannels: [],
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
  return forecastReminders(input, dayCount, context);
}

/** Returns the times of the next messages about `debt`, earliest first. */
export function forecastSendTimes(
  records: ForecastRecords,
  debt: Debt,
  context: RuleContext,
  options?: ForecastOptions,
): Instant[] {
  return forecastMessages(records, debt, context, options).map(({ sendAt }) => sendAt);
}

/** Returns the next message about `debt` on each channel that has one. */
export function forecastNextMessages(
  records: ForecastRecords,
  debt: Debt,
  context: RuleContext,
  changes?: Changes,
): ExpectedReminder[] {
  // After the send window, a first email is sent at once and its SMS on the next day.
  const messages = forecastMessages(records, debt, context, { changes, dayCount: 2 });
  return CHANNELS.flatMap(
    (channel) => messages.find((message) => message.channel === channel) ?? [],
  );
}

export function getUpdatedDebt(debt: Debt, { updatedDebts }: Changes): Debt {
  return updatedDebts?.find(({ id }) => id === debt.id) ?? debt;
}
