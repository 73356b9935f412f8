import { activateSeries, INITIAL_DEBT_STATE, type Series } from '@dueleaf/domain';

import type { RecordsState } from './recordsSlice';

function mapTable<Item>(
  table: Record<string, Item>,
  upgrade: (item: Item) => Item,
): Record<string, Item> {
  return Object.fromEntries(Object.entries(table).map(([id, item]) => [id, upgrade(item)]));
}

function upgradeSeries(storedSeries: Series): Series {
  const series = { ...storedSeries, dueOffsetDays: 0, nextCycleIndex: 1 };
  return series.nextCycleDate ? activateSeries(series, series.nextCycleDate) : series;
}

/**
 * Gives the records of stored state version 1 a default for each field that they lack, so that they
 * can be shown offline. Without `cursor`, the next pull replaces them with the server's records.
 */
export function upgradeRecords(records: RecordsState): RecordsState {
  return {
    ...records,
    debts: mapTable(records.debts, (debt) => ({ ...INITIAL_DEBT_STATE, ...debt })),
    series: mapTable(records.series, upgradeSeries),
    cursor: null,
  };
}
