import { rm } from 'node:fs/promises';
import path from 'node:path';

import sqlite from 'node-sqlite3-wasm';

import type { SqliteDatabase, SqliteModule } from '../../src/native/createSqliteRecordStore';

function openDatabase(filePath: string): SqliteDatabase {
  const database = new sqlite.Database(filePath);
  // Waiting for the disk only protects against power loss.
  database.exec('PRAGMA synchronous = OFF');

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string) => database.all(sql) as Row[],
    closeAsync: async () => database.close(),
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/** Implements expo-sqlite's interface on a WebAssembly build of SQLite, with files in `directory`. */
export function createWasmSqlite(directory: string): SqliteModule {
  return {
    openDatabaseAsync: async (databaseName) => openDatabase(path.join(directory, databaseName)),
    deleteDatabaseAsync: (databaseName) => rm(path.join(directory, databaseName)),
  };
}
