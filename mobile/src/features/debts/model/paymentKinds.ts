import { type Debt, getPaidMinor, PAYMENT_KINDS, type PaymentKind } from '@dueleaf/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectAccount } from '../../../shared/offline/account/accountSelectors';
import type { RootState } from '../../../shared/store/rootState';

export const PAYMENT_KIND_APPEARANCE = {
  money: { icon: 'arrow-down-outline', tone: 'success' },
  offset: { icon: 'swap-horizontal-outline', tone: 'info' },
  write_off: { icon: 'gift-outline', tone: 'info' },
} as const;

/** Minor units of one currency. */
export type KindSums = Record<PaymentKind, number>;

const selectNonMoneySums = createSelector(
  [(state: RootState) => selectAccount(state).payments],
  (payments) => {
    const sumsByDebtId: Record<string, Omit<KindSums, 'money'>> = {};
    for (const { debtId, kind, amountMinor } of Object.values(payments)) {
      if (kind !== 'money') {
        const sums = (sumsByDebtId[debtId] ??= { offset: 0, write_off: 0 });
        sums[kind] += amountMinor;
      }
    }
    return sumsByDebtId;
  },
);

/** Returns a new object on each call, so a component needs `shallowEqual`. */
export function selectKindSums(state: RootState, debt: Debt): KindSums {
  const sums = selectNonMoneySums(state)[debt.id] ?? { offset: 0, write_off: 0 };
  return { ...sums, money: getPaidMinor(debt) - sums.offset - sums.write_off };
}

/** Names how a debt with status `paid` was closed. `settled` stands for several kinds. */
export function getSettlementStatus(sums: KindSums): 'paid' | 'offset' | 'write_off' | 'settled' {
  const [kind = 'money', secondKind] = PAYMENT_KINDS.filter((item) => sums[item] > 0);
  if (secondKind) {
    return 'settled';
  }
  return kind === 'money' ? 'paid' : kind;
}
