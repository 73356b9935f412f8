import { sql } from 'kysely';

import type { Database } from './connection';

/**
 * Runs `operation` on one connection that holds the advisory lock `lockName`, waiting for the lock
 * if necessary. No transaction stays open, and PostgreSQL releases the lock if the process dies.
 */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const lockId = sql`hashtextextended(${lockName}, 0)`;
  return database.connection().execute(async (connection) => {
    await sql`SELECT pg_advisory_lock(${lockId})`.execute(connection);
    try {
      return await operation(connection);
    } finally {
      await sql`SELECT pg_advisory_unlock(${lockId})`.execute(connection);
    }
  });
}
