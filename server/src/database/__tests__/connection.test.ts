import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createTestServer } from '../../../test/createTestServer';

it('converts column names to camel case, but not JSON keys', async () => {
  const { database } = await createTestServer();

  const { rows } = await sql`SELECT '{"json_key": 1}'::json AS column_name`.execute(database);

  expect(rows).toEqual([{ columnName: { json_key: 1 } }]);
});

it('prepares a repeated statement once', async () => {
  const { database } = await createTestServer();
  const query = sql`SELECT count(*) FROM pg_prepared_statements WHERE name LIKE ${'dueleaf%'}`;

  const { rows } = await database.connection().execute(async (connection) => {
    await query.execute(connection);
    return query.execute(connection);
  });

  expect(rows).toEqual([{ count: 1 }]);
});
