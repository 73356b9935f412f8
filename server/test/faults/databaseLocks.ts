import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { testDatabaseUrl } from '../createTestServer';

/** Holds the locks of `statement`, which suspends the server's transactions at a known point. */
async function holdLocks(statement: string) {
  const client = new pg.Client(testDatabaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; ${statement}`);

  async function countBlockedQueries() {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount!;
  }

  return {
    waitForBlockedQueries: (queryCount: number) =>
      vi.waitUntil(async () => (await countBlockedQueries()) >= queryCount, {
        timeout: 30_000,
        interval: 10,
      }),
    release: () => client.query('ROLLBACK'),
  };
}

/** Suspends a write before its first change. Suspended writes resume in order of arrival. */
export function lockAllLenders() {
  return holdLocks('SELECT FROM users FOR UPDATE');
}

export function lockLender(id: string) {
  return holdLocks(`SELECT FROM users WHERE id = ${pg.escapeLiteral(id)} FOR UPDATE`);
}

/** Suspends a write between its change of a debt and its audit event. */
export function lockAuditEvents() {
  return holdLocks('LOCK TABLE audit_events IN EXCLUSIVE MODE');
}
