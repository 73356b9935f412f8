import {
  activateIfStarted,
  type CalendarDate,
  createUserTimeZone,
  type Debt,
  type Debtor,
  getLanguageOfLocale,
  getNameSortKey,
  getStartOfDay,
  groupByKey,
  isOpenStatus,
  type RuleContext,
  type Series,
  sortByKey,
  sumByCurrency,
  sumUnpaidDebts,
  type User,
} from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { Account } from './account';
import { applyWrites } from './applyWrites';
import { sortByNewest } from './sortRecords';
import type { FailureCode } from '../../api/requestResult';
import type { RootState } from '../../store/rootState';
import { getUpdatedTable } from '../cache/recordsSlice';
import {
  selectBlockedWrites,
  selectEffectiveWrites,
  selectUnsentWrites,
} from '../queue/queueSelectors';
import type { QueuedWrite } from '../queue/writes';
import { selectIsOffline } from '../sync/syncStatusSlice';

const NO_DEBTS: Debt[] = [];

function selectServerUser(state: RootState): User {
  if (!state.session) {
    throw new Error('Account selectors require a session, but state.session is null');
  }
  return state.cache.records.user ?? state.session.user;
}

export function selectLocalDate(state: RootState): CalendarDate {
  return state.syncStatus.localDate;
}

export const selectTimeZone = createSelector([selectServerUser], createUserTimeZone);

/** The context for rules at the start of the lender's current day. */
export const selectRuleContext = createSelector(
  [
    selectServerUser,
    selectTimeZone,
    selectLocalDate,
    (state: RootState) => state.cache.serverConfig?.smsAvailable ?? true,
  ],
  (user, timeZone, today, isSmsAvailable): RuleContext => ({
    ownerId: user.id,
    plan: user.plan,
    isEmailVerified: user.emailVerified,
    isSmsAvailable,
    now: getStartOfDay(today, timeZone),
    today,
    timeZone,
    writeKey: '',
    // Only the server issues links.
    createLinkToken: () => '',
  }),
);

/** A scheduled debt becomes active on its `startDate` even while the app is offline. */
const selectStartedDebts = createSelector(
  [(state: RootState) => state.cache.records.debts, selectRuleContext],
  (debts, context) => {
    const startedDebts = Object.values(debts)
      .filter((debt) => debt.status === 'scheduled')
      .map((debt) => activateIfStarted(debt, context))
      .filter((debt) => debt.status !== 'scheduled');
    return getUpdatedTable(debts, startedDebts);
  },
);

const selectCachedAccount = createSelector(
  [(state: RootState) => state.cache.records, selectStartedDebts, selectServerUser],
  (records, debts, user): Account => ({ ...records, debts, user }),
);

const selectPrediction = createSelector(
  [selectCachedAccount, selectEffectiveWrites, selectRuleContext],
  applyWrites,
);

/** The server's records with the queued writes applied. Every screen reads through this. */
export function selectAccount(state: RootState): Account {
  return selectPrediction(state).account;
}

/** The cached records with only the `accepted` writes applied: the last known server state. */
export function selectAcceptedAccount(state: RootState): Account {
  const writes = selectEffectiveWrites(state).filter(({ status }) => status === 'accepted');
  return applyWrites(selectCachedAccount(state), writes, selectRuleContext(state)).account;
}

/** Returns `write.refusalCode` or, while offline, the code that the local rule predicts. */
export function selectRefusalCode(state: RootState, write: QueuedWrite): FailureCode | undefined {
  const predictedCode = selectIsOffline(state)
    ? selectPrediction(state).refusalCodes.get(write)
    : undefined;
  return write.refusalCode ?? predictedCode;
}

/** Whether `write` waits for one that has a `selectRefusalCode`. */
export function selectIsWriteBlocked(state: RootState, write: QueuedWrite): boolean {
  return (
    selectBlockedWrites(state).has(write) ||
    (selectIsOffline(state) && selectPrediction(state).blockedWrites.has(write))
  );
}

export function selectBlockedCount(state: RootState): number {
  return selectUnsentWrites(state).filter((write) => selectIsWriteBlocked(state, write)).length;
}

export function selectRefusalCount(state: RootState): number {
  return selectUnsentWrites(state).filter((write) => selectRefusalCode(state, write)).length;
}

export function selectAreRecordsLoaded(state: RootState): boolean {
  return state.cache.records.user !== null;
}

export function selectUser(state: RootState): User {
  return selectAccount(state).user;
}

export function selectDebt(state: RootState, debtId = ''): Debt | undefined {
  return selectAccount(state).debts[debtId];
}

export function selectDebtor(state: RootState, debtorId = ''): Debtor | undefined {
  return selectAccount(state).debtors[debtorId];
}

export function selectSeries(state: RootState, seriesId: string | null): Series | undefined {
  return selectAccount(state).series[seriesId ?? ''];
}

export const selectDebts = createSelector(
  [(state: RootState) => selectAccount(state).debts],
  (debts) => sortByNewest(debts),
);

export const selectSeriesList = createSelector(
  [(state: RootState) => selectAccount(state).series],
  (series) => sortByNewest(series),
);

/** Sorted by name, in the alphabetical order of the lender's language. */
export const selectDebtors = createSelector(
  [
    (state: RootState) => selectAccount(state).debtors,
    (state: RootState) => getLanguageOfLocale(selectUser(state).locale),
  ],
  (debtors, language) =>
    sortByKey(Object.values(debtors), ({ id, name }) => `${getNameSortKey(name, language)}\t${id}`),
);

export const selectOpenDebtCount = createSelector(
  [selectDebts],
  (debts) => debts.filter((debt) => isOpenStatus(debt.status)).length,
);

export const selectBalances = createSelector(
  [selectDebts, (state: RootState) => state.cache.records.omittedBalances?.total],
  (debts, omitted = []) => sumByCurrency([...sumUnpaidDebts(debts), ...omitted]),
);

export const selectDebtsByDebtor = createSelector([selectDebts], (debts) =>
  groupByKey(debts, ({ debtorId }) => debtorId),
);

export function selectDebtsOfDebtor(state: RootState, debtorId: string): Debt[] {
  return selectDebtsByDebtor(state).get(debtorId) ?? NO_DEBTS;
}

export const selectDebtorBalances = createSelector(
  [
    selectDebtsOfDebtor,
    (state: RootState, debtorId: string) =>
      state.cache.records.omittedBalances?.byDebtorId[debtorId],
  ],
  (debts, omitted = []) => sumByCurrency([...sumUnpaidDebts(debts), ...omitted]),
);
