import { type CalendarDate, type Debt, isDebtOverdue } from '@dueleaf/domain';

import { filterBySearch } from '../../../shared/text/search';

export const DEBT_FILTERS = [
  'all',
  'active',
  'overdue',
  'claimed',
  'scheduled',
  'paid',
  'cancelled',
] as const;
export type DebtFilter = (typeof DEBT_FILTERS)[number];

function matchesFilter(debt: Debt, filter: DebtFilter, today: CalendarDate): boolean {
  return filter === 'overdue'
    ? isDebtOverdue(debt, today)
    : filter === 'all' || filter === debt.status;
}

/** Returns the debts that pass `filter` and whose debtor or title matches `query`. */
export function filterDebts(
  debts: readonly Debt[],
  { filter, query, today }: { filter: DebtFilter; query: string; today: CalendarDate },
): readonly Debt[] {
  return filterBySearch(
    debts.filter((debt) => matchesFilter(debt, filter, today)),
    query,
    (debt) => `${debt.debtorName} ${debt.title}`,
  );
}
