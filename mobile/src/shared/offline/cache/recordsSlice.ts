import type {
  Attachment,
  Balance,
  ChangeSet,
  DailyMessageCounts,
  Debt,
  Debtor,
  Payment,
  Series,
  User,
} from '@dueleaf/domain';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'lodash.isequal';

import { signedOut } from '../../session/sessionSlice';

export interface RecordTables {
  debtors: Record<string, Debtor>;
  debts: Record<string, Debt>;
  series: Record<string, Series>;
  payments: Record<string, Payment>;
  attachments: Record<string, Attachment>;
}

export type TableName = keyof RecordTables;

/** The fields of a `ChangeSet` that describe the whole account. Null until the first pull. */
interface PulledMetadata {
  user: User | null;
  cursor: string | null;
  messageCounts?: DailyMessageCounts;
}

/** The signed-in account's records as the server last reported them, without queued writes. */
export interface RecordsState extends RecordTables, PulledMetadata {
  /** The idempotency keys of the queued writes whose effects these records already include. */
  includedWriteKeys: string[];
  /** The sums of the debts over the size limit of stored state version 1, until the next pull. */
  omittedBalances?: { total: Balance[]; byDebtorId: Record<string, Balance[]> } | null;
}

export interface Pull {
  changeSets: ChangeSet[];
  /**
   * The idempotency keys of the writes accepted before the pull began. `changeSets` includes their
   * effects.
   */
  acceptedKeys: string[];
}

export const EMPTY_RECORDS: RecordsState = {
  debtors: {},
  debts: {},
  series: {},
  payments: {},
  attachments: {},
  user: null,
  cursor: null,
  includedWriteKeys: [],
};

export const changesPulled = createAction<Pull>('records/changesPulled');
export const pullStored = createAction<Pull>('records/pullStored');

/** Without a prototype, V8 stores the copy as a hash table, which is faster for many keys. */
export function copyTable<Table extends object>(table: Table): Table {
  return Object.assign(Object.create(null) as object, table);
}

export function updateTable<Item extends { id: string }>(
  table: Record<string, Item>,
  changedItems: Item[] = [],
  deletedIds: string[] = [],
): void {
  for (const item of changedItems) {
    table[item.id] = item;
  }
  for (const id of deletedIds) {
    delete table[id];
  }
}

/** Returns `table` itself if nothing in it changes, and otherwise an updated copy. */
export function getUpdatedTable<Item extends { id: string }>(
  table: Record<string, Item>,
  changedItems: Item[],
  deletedIds: string[] = [],
): Record<string, Item> {
  if (changedItems.length === 0 && !deletedIds.some((id) => id in table)) {
    return table;
  }

  const updatedTable = copyTable(table);
  updateTable(updatedTable, changedItems, deletedIds);
  return updatedTable;
}

function applyChangeSet(previousRecords: RecordsState, changeSet: ChangeSet): RecordsState {
  const { isReset, hasMore, deletedIds, ...content } = changeSet;
  const records = isReset ? EMPTY_RECORDS : previousRecords;

  return {
    ...records,
    ...content,
    debtors: getUpdatedTable(records.debtors, content.debtors, deletedIds),
    debts: getUpdatedTable(records.debts, content.debts, deletedIds),
    series: getUpdatedTable(records.series, content.series, deletedIds),
    payments: getUpdatedTable(records.payments, content.payments, deletedIds),
    attachments: getUpdatedTable(records.attachments, content.attachments, deletedIds),
    // Every `changeSet` includes `user`. Keeping an equal value keeps its selectors memoized.
    user: isEqual(records.user, content.user) ? records.user : content.user,
  };
}

/** A plain reducer, because `createSlice` would traverse and freeze every record. */
export function recordsReducer(records = EMPTY_RECORDS, action: UnknownAction): RecordsState {
  if (signedOut.match(action)) {
    return EMPTY_RECORDS;
  }
  if (!changesPulled.match(action)) {
    return records;
  }

  const { changeSets, acceptedKeys } = action.payload;
  const pulledRecords = {
    ...changeSets.reduce(applyChangeSet, records),
    includedWriteKeys: acceptedKeys,
  };
  // Returning `records` after a poll without changes avoids a render and a storage write.
  const isUnchanged = pulledRecords.cursor === records.cursor && isEqual(pulledRecords, records);
  return isUnchanged ? records : pulledRecords;
}
