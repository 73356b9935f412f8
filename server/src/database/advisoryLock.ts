import { sql } from 'kysely';

import type { Database } from './connection';

/** The second argument of `hashtextextended`, which converts a lock's name to its integer key. */
const HASH_SEED = sql.lit(0);

async function releaseLock(connection: Database, lockName: string): Promise<void> {
  await sql`SELECT pg_advisory_unlock(hashtextextended(${lockName}, ${HASH_SEED}))`.execute(
    connection,
  );
}

/**
 * Runs `operation` on one connection that holds the advisory lock `lockName`, waiting for the lock
 * if necessary. No transaction stays open, and PostgreSQL releases the lock if the process crashes.
 */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  return database.connection().execute(async (connection) => {
    await sql`SELECT pg_advisory_lock(hashtextextended(${lockName}, ${HASH_SEED}))`.execute(
      connection,
    );
    return operation(connection).finally(() => releaseLock(connection, lockName));
  });
}

/** Like `runWithAdvisoryLock`, but returns false without running `operation` if the lock is held. */
export function tryRunWithAdvisoryLock(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<void>,
): Promise<boolean> {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      SELECT pg_try_advisory_lock(hashtextextended(${lockName}, ${HASH_SEED})) AS is_acquired
    `.execute(connection);
    if (!rows[0]?.isAcquired) {
      return false;
    }

    await operation(connection).finally(() => releaseLock(connection, lockName));
    return true;
  });
}
