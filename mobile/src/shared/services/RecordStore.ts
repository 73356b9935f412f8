/** Records by table name. An `id` is unique across all tables. */
export type RecordLists = Record<string, { id: string }[]>;

export interface RecordPage {
  /** Whether all stored records are deleted before this page is applied. */
  isReset: boolean;
  lists: RecordLists;
  deletedIds: string[];
}

export interface StoredRecords {
  lists: RecordLists;
  metadata: object;
}

/** Stores one account's records, one row each. Calls take effect in the order they are made. */
export interface RecordStore {
  /** Resolves with null if nothing is stored. */
  readRecords(): Promise<StoredRecords | null>;
  /** Applies `pages` in order and replaces `metadata`, in one transaction. */
  writePages(pages: RecordPage[], metadata: object): Promise<void>;
  eraseRecords(): Promise<void>;
}
