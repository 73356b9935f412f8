import {
  type Balance,
  type Debt,
  getBatchId,
  isOpenStatus,
  normalizeSearchText,
  sortByKey,
  sumByCurrency,
} from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectDebts, selectRuleContext } from '../../../shared/offline/account/accountSelectors';
import { selectUnsentWrites } from '../../../shared/offline/queue/queueSelectors';
import type { QueuedWrite } from '../../../shared/offline/queue/writes';
import type { RootState } from '../../../shared/store/rootState';

/** The debts that one split created. */
export interface DebtGroup {
  batchId: string;
  title: string;
  /** Sorted by `debtorName`. */
  debts: Debt[];
}

interface GroupProgress {
  paidCount: number;
  /** Excludes cancelled debts. */
  debtCount: number;
  /** Has several items if the currency of a debt was edited. */
  outstanding: Balance[];
}

/** Newest first. */
export const selectDebtGroups = createSelector([selectDebts], (debts): DebtGroup[] => {
  const groups = new Map<string, DebtGroup>();
  for (const debt of debts) {
    const { batchId, groupTitle: title } = debt;
    if (batchId && title) {
      const group = groups.get(batchId) ?? { batchId, title, debts: [] };
      group.debts.push(debt);
      groups.set(batchId, group);
    }
  }

  return Array.from(groups.values(), (group) => ({
    ...group,
    debts: sortByKey(
      group.debts,
      ({ debtorName, id }) => `${normalizeSearchText(debtorName)}\t${id}`,
    ),
  }));
});

export function selectDebtGroup(state: RootState, batchId: string | null): DebtGroup | undefined {
  return batchId ? selectDebtGroups(state).find((group) => group.batchId === batchId) : undefined;
}

/** Returns the unsent write that creates the group `batchId`. */
export function selectGroupCreation(state: RootState, batchId: string): QueuedWrite | undefined {
  const context = selectRuleContext(state);
  return selectUnsentWrites(state).find(
    (write) => getBatchId({ ...context, writeKey: write.idempotencyKey }) === batchId,
  );
}

export function getGroupProgress({ debts }: DebtGroup): GroupProgress {
  const openDebts = debts.filter(({ status }) => isOpenStatus(status));
  const paidCount = debts.filter(({ status }) => status === 'paid').length;

  return {
    paidCount,
    debtCount: paidCount + openDebts.length,
    outstanding: sumByCurrency(
      openDebts.map(({ currency, outstandingMinor }) => ({
        currency,
        amountMinor: outstandingMinor,
      })),
    ),
  };
}
