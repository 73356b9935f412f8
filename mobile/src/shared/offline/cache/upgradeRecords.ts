import { activateSeries, INITIAL_DEBT_STATE, type Series } from '@dueleaf/domain';

import { EMPTY_RECORDS, type RecordsState } from './recordsSlice';

/** Increment this when a release adds a field to a record, and give the field a default below. */
export const RECORDS_VERSION = 2;

const SERIES_DEFAULTS = { dueOffsetDays: 0, nextCycleIndex: 1 };

function mapTable<Item>(
  table: Record<string, Item>,
  upgrade: (item: Item) => Item,
): Record<string, Item> {
  return Object.fromEntries(Object.entries(table).map(([id, item]) => [id, upgrade(item)]));
}

function upgradeSeries(storedSeries: Series): Series {
  const series = { ...SERIES_DEFAULTS, ...storedSeries };
  return series.nextCycleDate ? activateSeries(series, series.nextCycleDate) : series;
}

/**
 * Gives records of another `RECORDS_VERSION` a default for each field that they lack, so that they
 * can be shown offline. Without `cursor`, the next pull replaces them with the server's records.
 */
export function upgradeRecords(records: RecordsState): RecordsState {
  return {
    ...EMPTY_RECORDS,
    ...records,
    debts: mapTable(records.debts, (debt) => ({ ...INITIAL_DEBT_STATE, ...debt })),
    series: mapTable(records.series, upgradeSeries),
    cursor: null,
  };
}
