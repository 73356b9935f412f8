import type { RecordLists, RecordStore } from '../../../mobile/src/shared/services/RecordStore';

interface RecordRow {
  tableName: string;
  record: { id: string };
}

const STORE_NAMES = ['records', 'metadata'];
const METADATA_KEY = 1;

const connection = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('records');
  request.onupgradeneeded = () =>
    STORE_NAMES.forEach((name) => request.result.createObjectStore(name));
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(new Error('indexedDB.open failed', { cause: request.error }));
});

/** Resolves with the result of `sendRequests` after the transaction has committed. */
async function runTransaction<Result>(
  sendRequests: (rowStore: IDBObjectStore, metadataStore: IDBObjectStore) => Result,
): Promise<Result> {
  const transaction = (await connection).transaction(STORE_NAMES, 'readwrite');
  const result = sendRequests(
    transaction.objectStore('records'),
    transaction.objectStore('metadata'),
  );

  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () =>
      reject(new Error('The IndexedDB transaction was aborted', { cause: transaction.error }));
  });
}

/** Stores the records in IndexedDB, which persists across page reloads. */
export const browserRecordStore: RecordStore = {
  async readRecords() {
    const { rowsRequest, metadataRequest } = await runTransaction((rowStore, metadataStore) => ({
      rowsRequest: rowStore.getAll() as IDBRequest<RecordRow[]>,
      metadataRequest: metadataStore.get(METADATA_KEY) as IDBRequest<object | undefined>,
    }));

    const lists: RecordLists = {};
    for (const { tableName, record } of rowsRequest.result) {
      (lists[tableName] ??= []).push(record);
    }
    return metadataRequest.result ? { lists, metadata: metadataRequest.result } : null;
  },

  writePages: (pages, metadata) =>
    runTransaction((rowStore, metadataStore) => {
      for (const { isReset, lists, deletedIds } of pages) {
        if (isReset) {
          rowStore.clear();
        }
        for (const [tableName, records] of Object.entries(lists)) {
          records.forEach((record) => rowStore.put({ tableName, record }, record.id));
        }
        deletedIds.forEach((id) => rowStore.delete(id));
      }
      metadataStore.put(metadata, METADATA_KEY);
    }),

  eraseRecords: () =>
    runTransaction((rowStore, metadataStore) => {
      rowStore.clear();
      metadataStore.clear();
    }),
};
