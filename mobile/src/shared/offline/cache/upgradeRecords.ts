import {
  activateSeries,
  type Debtor,
  getSeriesTemplate,
  INITIAL_DEBT_STATE,
  type Payment,
  type Series,
} from '@dueleaf/domain';

import { EMPTY_RECORDS, type RecordsState } from './recordsSlice';

/** Increment this when a release adds a field to a record, and give the field a default below. */
export const RECORDS_VERSION = 2;

const DEBTOR_DEFAULTS = {
  statementToken: '',
  statementSentChannels: [],
  refusedChannels: [],
} satisfies Partial<Debtor>;

const SERIES_DEFAULTS = {
  dueOffsetDays: 0,
  nextCycleIndex: 1,
  isPausedByDowngrade: false,
} satisfies Partial<Series>;

const PAYMENT_DEFAULTS = {
  lumpSumId: null,
  kind: 'money',
  receivedAmountMinor: null,
  receivedCurrency: null,
  claimedAt: null,
  planVersion: 0,
  noticeAt: null,
  noticeRetry: null,
} satisfies Partial<Payment>;

function mapTable<Item>(
  table: Record<string, Item>,
  upgrade: (item: Item) => Item,
): Record<string, Item> {
  return Object.fromEntries(Object.entries(table).map(([id, item]) => [id, upgrade(item)]));
}

function upgradeSeries(storedSeries: Series): Series {
  const defaults = { ...SERIES_DEFAULTS, latestCycleDate: storedSeries.anchorDate };
  const template = getSeriesTemplate({ ...INITIAL_DEBT_STATE, ...storedSeries.template });
  const series = { ...defaults, ...storedSeries, template };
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
    debtors: mapTable(records.debtors, (debtor) => ({ ...DEBTOR_DEFAULTS, ...debtor })),
    payments: mapTable(records.payments, (payment) => ({ ...PAYMENT_DEFAULTS, ...payment })),
    series: mapTable(records.series, upgradeSeries),
    cursor: null,
  };
}
