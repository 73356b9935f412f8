import type {
  RecordLists,
  RecordPage,
  RecordStore,
  StoredRecords,
} from '../shared/services/RecordStore';

/** The methods of expo-sqlite's `SQLiteDatabase` that the store calls. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface SqliteModule {
  openDatabaseAsync(databaseName: string): Promise<SqliteDatabase>;
  deleteDatabaseAsync(databaseName: string): Promise<void>;
}

type Operation<Result> = (database: SqliteDatabase) => Promise<Result>;

const DATABASE_NAME = 'records.db';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

// `secure_delete` overwrites deleted rows, which would otherwise stay readable in the file.
const SETUP_SQL = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS records (
    id TEXT PRIMARY KEY NOT NULL,
    table_name TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS records_table_name ON records (table_name);
  CREATE TABLE IF NOT EXISTS metadata (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  );
`;

async function selectRecords(database: SqliteDatabase): Promise<StoredRecords | null> {
  const [metadataRow] = await database.getAllAsync<{ content: string }>(
    'SELECT content FROM metadata',
  );
  if (!metadataRow) {
    return null;
  }

  // One JSON array per table avoids converting each row from native code to JavaScript.
  const tableRows = await database.getAllAsync<{ tableName: string; content: string }>(
    `SELECT table_name AS tableName, '[' || group_concat(content) || ']' AS content
     FROM records GROUP BY table_name`,
  );
  const lists: RecordLists = {};
  for (const { tableName, content } of tableRows) {
    lists[tableName] = JSON.parse(content) as RecordLists[string];
  }
  return { lists, metadata: JSON.parse(metadataRow.content) as object };
}

async function writePage(database: SqliteDatabase, page: RecordPage): Promise<void> {
  if (page.isReset) {
    await database.execAsync('DELETE FROM records');
  }
  for (const [tableName, records] of Object.entries(page.lists)) {
    await database.runAsync(
      `INSERT OR REPLACE INTO records (id, table_name, content)
       SELECT value ->> 'id', ?, value FROM json_each(?)`,
      [tableName, JSON.stringify(records)],
    );
  }
  await database.runAsync('DELETE FROM records WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(page.deletedIds),
  ]);
}

export function createSqliteRecordStore(sqlite: SqliteModule): RecordStore {
  let latestOperation: Promise<unknown> = Promise.resolve();

  async function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const database = await sqlite.openDatabaseAsync(DATABASE_NAME);
    try {
      await database.execAsync(SETUP_SQL);
      return await operation(database);
    } finally {
      await database.closeAsync();
    }
  }

  /** Rethrows `error`. A corrupt file is deleted first, because it would fail every later call. */
  async function handleFailure(error: unknown): Promise<never> {
    if (CORRUPTION_PATTERN.test(String(error))) {
      await sqlite.deleteDatabaseAsync(DATABASE_NAME);
    }
    throw error;
  }

  /** Operations run one at a time, because `withTransactionAsync` includes concurrent queries. */
  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = latestOperation.then(() => runOperation(operation)).catch(handleFailure);
    latestOperation = Promise.allSettled([result]);
    return result;
  }

  function enqueueTransaction(operation: Operation<void>): Promise<void> {
    return enqueueOperation((database) => database.withTransactionAsync(() => operation(database)));
  }

  return {
    readRecords: () => enqueueOperation(selectRecords),
    writePages: (pages, metadata) =>
      enqueueTransaction(async (database) => {
        for (const page of pages) {
          await writePage(database, page);
        }
        await database.runAsync('INSERT OR REPLACE INTO metadata (id, content) VALUES (1, ?)', [
          JSON.stringify(metadata),
        ]);
      }),
    eraseRecords: () =>
      enqueueTransaction((database) =>
        database.execAsync('DELETE FROM records; DELETE FROM metadata'),
      ),
  };
}
