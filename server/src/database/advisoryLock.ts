import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from './connection';

const NO_TIMEOUT = 0;
const JOB_LOCK_TIMEOUT_MS = 2000;
const LOCK_NOT_AVAILABLE_CODE = '55P03';

/**
 * Runs `operation` on one connection that holds the advisory lock `lockName`, waiting for the lock
 * if necessary. No transaction stays open, and PostgreSQL releases the lock if the process dies.
 */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<Result>,
  lockTimeoutMs = NO_TIMEOUT,
): Promise<Result> {
  const lockId = sql`hashtextextended(${lockName}, 0)`;
  return database.connection().execute(async (connection) => {
    await sql`
      SELECT set_config('lock_timeout', ${lockTimeoutMs}, true), pg_advisory_lock(${lockId})
    `.execute(connection);
    try {
      return await operation(connection);
    } finally {
      await sql`SELECT pg_advisory_unlock(${lockId})`.execute(connection);
    }
  });
}

/**
 * Like `runWithAdvisoryLock`, but skips `job` when the lock stays taken. Duplicates of a hanging
 * job therefore cannot occupy every worker. Returns whether `job` has run.
 */
export async function runExclusiveJob(
  database: Database,
  lockName: string,
  job: (connection: Database) => Promise<void>,
  lockTimeoutMs = JOB_LOCK_TIMEOUT_MS,
): Promise<boolean> {
  try {
    await runWithAdvisoryLock(database, lockName, job, lockTimeoutMs);
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE_CODE) {
      return false;
    }
    throw error;
  }
}

/** Like `runWithAdvisoryLock`, with one lock per item. Items whose lock is taken are left out. */
export async function runWithAvailableLocks<Item>(
  database: Database,
  items: Item[],
  getLockName: (item: Item) => string,
  operation: (connection: Database, lockedItems: Item[]) => Promise<void>,
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  await database.connection().execute(async (connection) => {
    const { rows } = await sql<{ name: string }>`
      SELECT name FROM unnest(${items.map(getLockName)}::text[]) AS name
      WHERE pg_try_advisory_lock(hashtextextended(name, 0))
    `.execute(connection);
    const lockNames = rows.map((row) => row.name);
    const lockedItems = items.filter((item) => lockNames.includes(getLockName(item)));
    try {
      await operation(connection, lockedItems);
    } finally {
      await sql`
        SELECT count(pg_advisory_unlock(hashtextextended(name, 0)))
        FROM unnest(${lockNames}::text[]) AS name
      `.execute(connection);
    }
  });
}
