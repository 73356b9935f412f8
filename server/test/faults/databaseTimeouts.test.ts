import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { startDatabaseProxy } from './databaseProxy';
import { createDatabase } from '../../src/database/connection';
import { createPool } from '../../src/database/pool';
import { testDatabaseUrl } from '../createTestServer';
import { setUpLender } from '../fixtures';

function createShortTimeoutPool(databaseUrl: string) {
  const pool = createPool({
    databaseUrl,
    maxConnectionCount: 1,
    onError: () => {},
    statementTimeoutMs: 1000,
  });
  onTestFinished(() => pool.end());
  return pool;
}

it('cancels a statement that exceeds the timeout', async () => {
  const database = createDatabase(createShortTimeoutPool(testDatabaseUrl));

  await expect(sql`SELECT pg_sleep(60)`.execute(database)).rejects.toThrow('statement timeout');
});

it('discards a connection on which the database does not respond', async () => {
  const proxy = await startDatabaseProxy();
  const pool = createShortTimeoutPool(proxy.url);
  const executeQuery = () => sql`SELECT 1`.execute(createDatabase(pool));
  await executeQuery();

  proxy.bufferResponses();
  await expect(executeQuery()).rejects.toThrow('Query read timeout');

  await expect.poll(() => pool.totalCount).toBe(0);
});

it("releases a lender's lock that a suspended process holds", async () => {
  const { lender } = await setUpLender();
  const suspendedClient = await createShortTimeoutPool(testDatabaseUrl).connect();
  onTestFinished(() => suspendedClient.release());
  await suspendedClient.query('BEGIN; SELECT FROM users FOR UPDATE');

  const response = await lender.post('/debtors', { name: 'Sam Carter' });

  expect(response.status).toBe(201);
});
