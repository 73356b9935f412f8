import { type Debt, isOpenStatus } from '@dueleaf/domain';

import type { OmittedBalances, RecordsState } from './recordsSlice';
import { getStoredByteCount } from './storedSize';
import { sortByNewest } from '../account/sortRecords';
import { groupDebtsByDebtor, sumUnpaidDebts } from '../account/unpaidBalances';

/** The stored size of a UUID object key, including its escaped quotes and separators. */
const KEY_BYTE_COUNT = 44;

/** Returns the pinned records that balances depend on, each debt preceded by its debtor. */
function listPinnedRecords(records: RecordsState): { id: string }[] {
  const { debts, debtors, payments, pinnedIds = [] } = records;
  return pinnedIds
    .flatMap<{ id: string } | undefined>((id) => {
      const debt = debts[id];
      return debt ? [debtors[debt.debtorId], debt] : [debtors[id], payments[id]];
    })
    .filter((record) => record !== undefined);
}

/**
 * Returns the records in retention order: pinned records, open debts with their debtors, series,
 * debtors, payments, attachments, closed debts.
 */
function listByPriority(records: RecordsState): Set<{ id: string }> {
  const debts = sortByNewest(records.debts);
  const openDebtsWithDebtors = debts
    .filter((debt) => isOpenStatus(debt.status))
    .flatMap((debt) => [records.debtors[debt.debtorId] ?? debt, debt]);

  return new Set([
    ...listPinnedRecords(records),
    ...openDebtsWithDebtors,
    ...sortByNewest(records.series),
    ...sortByNewest(records.debtors),
    ...sortByNewest(records.payments),
    ...sortByNewest(records.attachments),
    ...debts,
  ]);
}

function findOmittedIds(records: RecordsState, maxByteCount: number): Set<string> {
  const debtsByDebtorId = groupDebtsByDebtor(Object.values(records.debts));
  const omittedIds = new Set<string>();
  let byteCount = 0;

  for (const record of listByPriority(records)) {
    byteCount += KEY_BYTE_COUNT + getStoredByteCount(record);
    // A debtor also needs space for its entry in omittedBalances.
    const debtorDebts = debtsByDebtorId[record.id];
    if (debtorDebts) {
      byteCount += KEY_BYTE_COUNT + getStoredByteCount(sumUnpaidDebts(debtorDebts));
    }
    if (byteCount > maxByteCount) {
      omittedIds.add(record.id);
    }
  }
  return omittedIds;
}

function omitIds<Item>(table: Record<string, Item>, ids: Set<string>): Record<string, Item> {
  return Object.fromEntries(Object.entries(table).filter(([id]) => !ids.has(id)));
}

function sumOmittedDebts(omittedDebts: Debt[], omittedIds: Set<string>): OmittedBalances {
  const debtsByStoredDebtor = Object.entries(omitIds(groupDebtsByDebtor(omittedDebts), omittedIds));
  return {
    total: sumUnpaidDebts(omittedDebts),
    byDebtorId: Object.fromEntries(
      debtsByStoredDebtor.map(([debtorId, debts]) => [debtorId, sumUnpaidDebts(debts)]),
    ),
  };
}

/**
 * Returns the highest-priority `records` that fit in `maxByteCount`. If any are omitted,
 * `omittedBalances` holds their unpaid sums and `cursor` is null, so that the next pull fetches all
 * records.
 */
export function truncateRecords(records: RecordsState, maxByteCount: number): RecordsState {
  const omittedIds = findOmittedIds(records, maxByteCount);
  if (omittedIds.size === 0) {
    return { ...records, pinnedIds: undefined };
  }

  const omittedDebts = Object.values(records.debts).filter((debt) => omittedIds.has(debt.id));
  return {
    user: records.user,
    debtors: omitIds(records.debtors, omittedIds),
    debts: omitIds(records.debts, omittedIds),
    series: omitIds(records.series, omittedIds),
    payments: omitIds(records.payments, omittedIds),
    attachments: omitIds(records.attachments, omittedIds),
    cursor: null,
    omittedBalances: sumOmittedDebts(omittedDebts, omittedIds),
  };
}
