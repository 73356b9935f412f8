import { type Debt, getNextDueDate, sortByKey } from '@dueleaf/domain';

/** Earliest first. The older debt wins a tie. */
export function sortByNextDueDate(debts: readonly Debt[]): Debt[] {
  return sortByKey(debts, (debt) => `${getNextDueDate(debt)} ${debt.createdAt} ${debt.id}`);
}
