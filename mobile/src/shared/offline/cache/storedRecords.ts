import type { ChangeSet } from '@dueleaf/domain';

import { EMPTY_RECORDS, getUpdatedTable, type RecordsState, type TableName } from './recordsSlice';
import { RECORDS_VERSION, upgradeRecords } from './upgradeRecords';
import type { RecordLists, RecordStore } from '../../services/RecordStore';

function listRecords(source: RecordsState | ChangeSet): Pick<RecordLists, TableName> {
  return {
    debtors: Object.values<{ id: string }>(source.debtors),
    debts: Object.values<{ id: string }>(source.debts),
    series: Object.values<{ id: string }>(source.series),
    payments: Object.values<{ id: string }>(source.payments),
    attachments: Object.values<{ id: string }>(source.attachments),
  };
}

function getMetadata(records: RecordsState): object {
  const { debtors, debts, series, payments, attachments, ...metadata } = records;
  return { ...metadata, version: RECORDS_VERSION };
}

/** Writes only the rows in `changeSets`. `records` is the state after applying them. */
export function writeChangedRecords(
  recordStore: RecordStore,
  records: RecordsState,
  changeSets: ChangeSet[],
): Promise<void> {
  const pages = changeSets.map((changeSet) => ({
    isReset: changeSet.isReset,
    lists: listRecords(changeSet),
    deletedIds: changeSet.deletedIds,
  }));
  return recordStore.writePages(pages, getMetadata(records));
}

export function writeAllRecords(recordStore: RecordStore, records: RecordsState): Promise<void> {
  const page = { isReset: true, lists: listRecords(records), deletedIds: [] };
  return recordStore.writePages([page], getMetadata(records));
}

export async function readAllRecords(recordStore: RecordStore): Promise<RecordsState | undefined> {
  const storedRecords = await recordStore.readRecords();
  if (!storedRecords) {
    return undefined;
  }

  const { version, ...metadata } = storedRecords.metadata as { version: number };
  const tables = Object.fromEntries(
    Object.entries(storedRecords.lists).map(([name, items]) => [name, getUpdatedTable({}, items)]),
  );
  const records = { ...EMPTY_RECORDS, ...tables, ...metadata };
  return version === RECORDS_VERSION ? records : upgradeRecords(records);
}
