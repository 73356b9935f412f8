import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createLocalDatabase, dropDatabase } from '../../../../dev/server/localDatabase';
import { createTestServer } from '../../../test/createTestServer';
import { setUpRemindedDebt } from '../../../test/fixtures';
import { generateTestDatabaseUrl } from '../../../test/testDatabase';
import type { Database } from '../connection';

async function listTablesWithLenderData(database: Database) {
  const { rows } = await sql<{ tableName: string }>`
    SELECT table_name FROM information_schema.columns WHERE column_name = 'owner_id'
  `.execute(database);
  const tableNames = [];
  for (const { tableName } of rows) {
    const result = await sql`SELECT 1 FROM ${sql.table(tableName)}`.execute(database);
    if (result.rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

it('lets several servers start at once on an empty database', async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await createLocalDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const servers = await Promise.all([1, 2, 3].map(() => createTestServer({ databaseUrl })));

  const responses = await Promise.all(servers.map((server) => server.get('/rates')));
  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});

it("cascades the deletion of a user to all of the lender's rows", async () => {
  const { server, lender, debt } = await setUpRemindedDebt({
    lender: { plan: 'pro' },
    debt: { recurrence: 'monthly' },
  });
  await server.get(`/d/${debt.viewToken}`);
  await lender.post(`/debts/${debt.id}/remind`, undefined, { 'idempotency-key': 'key-1' });

  await server.database.deleteFrom('users').execute();

  expect(await listTablesWithLenderData(server.database)).toEqual([]);
});
