import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';

import { runWithAdvisoryLock } from './advisoryLock';
import { createDatabase } from './connection';
import { normalizeDebtors } from './migrations/0023_normalize_debtors';
import { createMaintenancePool } from './pool';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
      await sql.raw(statements).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  return {
    ...Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)])),
    '0023_normalize_debtors': { up: normalizeDebtors },
  };
}

async function applyMigrations(pool: pg.Pool): Promise<void> {
  const database = createDatabase(pool);
  await runWithAdvisoryLock(database, 'migrations', async (connection) => {
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });

    const migrator = new Migrator({
      db: connection,
      provider: { getMigrations },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw new Error('A database migration failed', { cause: error });
    }
  });
}

/** Applies the job queue's migrations and ours. Several processes may call it at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createMaintenancePool(databaseUrl);
  await applyMigrations(pool).finally(() => pool.end());
}
