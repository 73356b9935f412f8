/** Keeps the order of `items` within each group. */
export function groupByDebtId<Item extends { debtId: string }>(items: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.debtId) ?? [];
    group.push(item);
    groups.set(item.debtId, group);
  }
  return groups;
}
