import { type CalendarDate, type Debt, type Debtor, isDebtOverdue } from '@dueleaf/domain';

import { findAttentionReason } from './attention';
import type { DebtFilter } from '../../../shared/navigation/routeParams';
import { filterBySearch } from '../../../shared/text/search';

export const DEBT_FILTERS: readonly DebtFilter[] = [
  'all',
  'attention',
  'active',
  'overdue',
  'claimed',
  'scheduled',
  'paid',
  'cancelled',
];

interface FilterOptions {
  filter: DebtFilter;
  query: string;
  today: CalendarDate;
  debtors: Record<string, Debtor>;
}

function matchesFilter(debt: Debt, { filter, today, debtors }: FilterOptions): boolean {
  switch (filter) {
    case 'attention':
      return findAttentionReason(debt, debtors[debt.debtorId], today) !== null;
    case 'overdue':
      return isDebtOverdue(debt, today);
    default:
      return debt.status === filter;
  }
}

/** Returns the debts that pass `filter` and whose debtor or title matches `query`. */
export function filterDebts(debts: readonly Debt[], options: FilterOptions): readonly Debt[] {
  const { filter, query } = options;

  // Searching first lets every `filter` share the search texts that are cached for `debts`.
  const matchingDebts = filterBySearch(debts, query, (debt) => `${debt.debtorName} ${debt.title}`);
  return filter === 'all'
    ? matchingDebts
    : matchingDebts.filter((debt) => matchesFilter(debt, options));
}
