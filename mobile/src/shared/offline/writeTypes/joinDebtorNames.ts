const MAX_NAME_COUNT = 5;

/** Names the first debtors of `debts`, as the subject of a write. */
export function joinDebtorNames(
  debts: readonly { debtorId: string }[],
  getName: (debtorId: string) => string | undefined,
): string {
  const debtorIds = [...new Set(debts.map(({ debtorId }) => debtorId))];
  const names = debtorIds.slice(0, MAX_NAME_COUNT).map(getName);
  return (debtorIds.length > names.length ? [...names, '…'] : names).join(', ');
}
