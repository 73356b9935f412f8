import { type Debt, isOpenStatus } from '@dueleaf/domain';

import type { OmittedBalances, RecordsState, RecordTables } from './recordsSlice';
import { getStoredByteCount } from './storedSize';
import { sortByNewest } from '../account/sortRecords';
import { groupDebtsByDebtor, sumUnpaidDebts } from '../account/unpaidBalances';

/** A UUID as an object key, with its escaped quotes and separators. */
const KEY_BYTE_COUNT = 44;

/** Open debts with their debtors, then the smaller tables, then closed debts; newest first. */
function listByPriority(records: RecordTables): Set<{ id: string }> {
  const debts = sortByNewest(records.debts);
  const openDebtsWithDebtors = debts
    .filter((debt) => isOpenStatus(debt.status))
    .flatMap((debt) => [records.debtors[debt.debtorId] ?? debt, debt]);

  return new Set([
    ...openDebtsWithDebtors,
    ...sortByNewest(records.series),
    ...sortByNewest(records.debtors),
    ...sortByNewest(records.payments),
    ...sortByNewest(records.attachments),
    ...debts,
  ]);
}

function findOmittedIds(records: RecordTables, maxByteCount: number): Set<string> {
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
 * Returns the most useful part of `records` that fits in `maxByteCount`. A truncated copy keeps
 * the sums of what it omits, so that balances stay right, and has no cursor, so that the next
 * pull fetches everything.
 */
export function truncateRecords(records: RecordsState, maxByteCount: number): RecordsState {
  const omittedIds = findOmittedIds(records, maxByteCount);
  if (omittedIds.size === 0) {
    return records;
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
