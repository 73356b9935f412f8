import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addCleanup } from './cleanups';
import { createWasmSqlite } from './fakes/sqlite';
import { createSqliteRecordStore } from '../src/native/createSqliteRecordStore';

/** Returns the phone's record store on a temporary SQLite file at `filePath`. */
export function createTestRecordStore() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dueleaf-records-'));
  addCleanup(() => rmSync(directory, { recursive: true }));

  return {
    ...createSqliteRecordStore(createWasmSqlite(directory)),
    filePath: path.join(directory, 'records.db'),
  };
}
