import pg from 'pg';
import { onTestFinished, vi } from 'vitest';

import { executeStatement } from '../../../dev/server/localDatabase';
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
    countBlockedQueries,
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

/** Suspends `GET /debtors`. */
export function lockDebtorBalances() {
  return holdLocks('LOCK TABLE debtor_balances');
}

/** Runs the PL/pgSQL `statement` at the commit of each `event`, until the returned function is called. */
async function createCommitTrigger(event: string, statement: string) {
  const dropTrigger = () =>
    executeStatement(testDatabaseUrl, 'DROP FUNCTION IF EXISTS inject_fault CASCADE');
  onTestFinished(dropTrigger);
  await executeStatement(
    testDatabaseUrl,
    `CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
     AS $$ BEGIN ${statement}; RETURN NULL; END $$;
     CREATE CONSTRAINT TRIGGER inject_fault AFTER ${event} INITIALLY DEFERRED
     FOR EACH ROW EXECUTE FUNCTION inject_fault()`,
  );
  return dropTrigger;
}

/** Suspends an upload after PostgreSQL has received its COMMIT. */
export async function lockAttachmentCommit() {
  await createCommitTrigger('INSERT ON attachments', 'PERFORM pg_advisory_xact_lock(1)');
  return holdLocks('SELECT pg_advisory_xact_lock(1)');
}

/** Causes a fatal error in each job runner that completes a job, without closing any connection. */
export function failJobCompletion() {
  return createCommitTrigger('DELETE ON graphile_worker._private_jobs', "RAISE 'injected fault'");
}

/** Suspends the exports and the printable record. */
export function lockPayments() {
  return holdLocks('LOCK TABLE payments');
}
