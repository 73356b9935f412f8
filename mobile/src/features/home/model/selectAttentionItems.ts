import {
  type Balance,
  type CalendarDate,
  type Debt,
  type Debtor,
  getAmountDueMinor,
  getArrearsMinor,
  isOpenStatus,
  sortByNextDueDate,
  sumByCurrency,
} from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectAccount,
  selectDebts,
  selectLocalDate,
} from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';
import {
  ATTENTION_REASONS,
  type AttentionReason,
  findAttentionReason,
} from '../../debts/model/attention';

/** The debts of one debtor that need attention for the same reason. */
export interface AttentionItem {
  id: string;
  reason: AttentionReason;
  /** Earliest due date first. */
  debts: [Debt, ...Debt[]];
}

/** `due` and `overdue` share a rank, so that their items are ordered by age together. */
function getUrgencyRank({ reason }: AttentionItem): number {
  return ATTENTION_REASONS.indexOf(reason === 'due' ? 'overdue' : reason);
}

export function listAttentionItems(
  debts: readonly Debt[],
  debtors: Record<string, Debtor>,
  today: CalendarDate,
): AttentionItem[] {
  const itemsById = new Map<string, AttentionItem>();

  for (const debt of sortByNextDueDate(debts.filter(({ status }) => isOpenStatus(status)))) {
    const reason = findAttentionReason(debt, debtors[debt.debtorId], today);
    if (!reason) {
      continue;
    }

    const id = `${debt.debtorId}/${reason}`;
    const item = itemsById.get(id);
    if (item) {
      item.debts.push(debt);
    } else {
      itemsById.set(id, { id, reason, debts: [debt] });
    }
  }

  return [...itemsById.values()].sort(
    (left, right) => getUrgencyRank(left) - getUrgencyRank(right),
  );
}

function getAttentionAmountMinor(debt: Debt, reason: AttentionReason, today: CalendarDate): number {
  switch (reason) {
    case 'claimed':
      return debt.claimedAmountMinor ?? debt.outstandingMinor;
    case 'overdue':
      return getArrearsMinor(debt, today);
    case 'due':
    case 'promiseMissed':
      return getAmountDueMinor(debt, today);
    default:
      return debt.outstandingMinor;
  }
}

/** Sums the amounts that the item's `reason` refers to. */
export function sumAttentionItem({ reason, debts }: AttentionItem, today: CalendarDate): Balance[] {
  return sumByCurrency(
    debts.map((debt) => ({
      currency: debt.currency,
      amountMinor: getAttentionAmountMinor(debt, reason, today),
    })),
  );
}

export const selectAttentionItems = createSelector(
  [selectDebts, (state: RootState) => selectAccount(state).debtors, selectLocalDate],
  listAttentionItems,
);
