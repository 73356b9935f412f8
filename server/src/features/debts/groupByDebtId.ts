import { groupByKey } from '@dueleaf/domain';

export function groupByDebtId<Item extends { debtId: string }>(items: Item[]): Map<string, Item[]> {
  return groupByKey(items, (item) => item.debtId);
}
