import { type Debtor, sortByKey, sumUnpaidDebts } from '@dueleaf/domain';
import { useMemo } from 'react';

import { sortByAmount } from '../../../shared/money/sortByAmount';
import { useValuation } from '../../../shared/money/useValuation';
import {
  selectDebtors,
  selectDebtsByDebtor,
} from '../../../shared/offline/account/accountSelectors';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { selectArrearsByDebtorId } from '../model/arrears';

export const DEBTOR_ORDERS = ['name', 'amount', 'overdue'] as const;
export type DebtorOrder = (typeof DEBTOR_ORDERS)[number];

/** Debtors that `order` does not distinguish stay sorted by name. */
export function useSortedDebtors(order: DebtorOrder): Debtor[] {
  const debtors = useAppSelector(selectDebtors);
  const debtsByDebtorId = useAppSelector(selectDebtsByDebtor);
  const arrearsByDebtorId = useAppSelector(selectArrearsByDebtorId);
  const valuation = useValuation(order === 'amount');

  return useMemo(() => {
    switch (order) {
      case 'name':
        return debtors;
      case 'amount':
        return sortByAmount(
          debtors,
          ({ id }) => sumUnpaidDebts(debtsByDebtorId.get(id) ?? []),
          valuation,
        );
      case 'overdue':
        // "none" sorts after every date.
        return sortByKey(debtors, ({ id }) => arrearsByDebtorId[id]?.dueDate ?? 'none');
    }
  }, [order, debtors, debtsByDebtorId, arrearsByDebtorId, valuation]);
}
