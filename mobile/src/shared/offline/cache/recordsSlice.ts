import type {
  Attachment,
  Balance,
  ChangeSet,
  Debt,
  Debtor,
  Payment,
  Series,
  User,
} from '@dueleaf/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash.isequal';

import { signedOut } from '../../session/sessionSlice';

export interface RecordTables {
  debtors: Record<string, Debtor>;
  debts: Record<string, Debt>;
  series: Record<string, Series>;
  payments: Record<string, Payment>;
  attachments: Record<string, Attachment>;
}

/** The sums of the unpaid debts that did not fit in storage. */
export interface OmittedBalances {
  total: Balance[];
  byDebtorId: Record<string, Balance[]>;
}

/** The signed-in account's records as the server last reported them, without queued writes. */
export interface RecordsState extends RecordTables {
  /** Null until the first pull. */
  user: User | null;
  cursor: string | null;
  /** Null unless the records were restored from a truncated copy. */
  omittedBalances: OmittedBalances | null;
  /** The ids that queued writes refer to, which `truncateRecords` keeps first. Not persisted. */
  pinnedIds?: string[];
}

interface Pull {
  changeSets: ChangeSet[];
  /**
   * The idempotency keys of the writes accepted before the pull began. `changeSets` includes their
   * effects.
   */
  acceptedKeys: string[];
}

function createEmptyRecords(): RecordsState {
  return {
    user: null,
    debtors: {},
    debts: {},
    series: {},
    payments: {},
    attachments: {},
    cursor: null,
    omittedBalances: null,
  };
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

function applyChangeSet(records: RecordsState, changeSet: ChangeSet): void {
  if (changeSet.isReset) {
    Object.assign(records, createEmptyRecords());
  }
  updateTable(records.debtors, changeSet.debtors, changeSet.deletedIds);
  updateTable(records.debts, changeSet.debts, changeSet.deletedIds);
  updateTable(records.series, changeSet.series, changeSet.deletedIds);
  updateTable(records.payments, changeSet.payments, changeSet.deletedIds);
  updateTable(records.attachments, changeSet.attachments, changeSet.deletedIds);
  records.cursor = changeSet.cursor;

  // Every `changeSet` includes `user`. Skipping an equal value avoids a render and a storage write.
  if (!isEqual(records.user, changeSet.user)) {
    records.user = changeSet.user;
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: createEmptyRecords,
  reducers: {
    changesPulled(records, action: PayloadAction<Pull>) {
      action.payload.changeSets.forEach((changeSet) => applyChangeSet(records, changeSet));
    },

    recordsPinned(records, { payload: pinnedIds }: PayloadAction<string[]>) {
      // Skipping an equal `pinnedIds` avoids a storage write.
      if (!isEqual(records.pinnedIds ?? [], pinnedIds)) {
        records.pinnedIds = pinnedIds;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, createEmptyRecords);
  },
});

export const { changesPulled, recordsPinned } = recordsSlice.actions;
