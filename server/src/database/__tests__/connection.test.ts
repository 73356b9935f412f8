import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { createTestServer, testDatabaseUrl } from '../../../test/createTestServer';

it('converts column names to camel case, but not JSON keys', async () => {
  const { database } = await createTestServer();

  const { rows } = await sql`SELECT '{"json_key": 1}'::json AS column_name`.execute(database);

  expect(rows).toEqual([{ columnName: { json_key: 1 } }]);
});

it.each([
  ['2027-03-01 09:00Z', '2027-03-01T09:00:00.000Z'],
  ['2027-03-01 09:00:00.5Z', '2027-03-01T09:00:00.500Z'],
  ['2027-03-01 09:00:00.123456Z', '2027-03-01T09:00:00.123Z'],
  ['2027-03-01 00:30+05:30', '2027-02-28T19:00:00.000Z'],
])("reads the timestamp %s as %s regardless of the server's defaults", async (text, expected) => {
  const options = encodeURIComponent('-c TimeZone=Asia/Kolkata -c DateStyle=German');
  const separator = testDatabaseUrl.includes('?') ? '&' : '?';
  const { database } = await createTestServer({
    databaseUrl: `${testDatabaseUrl}${separator}options=${options}`,
  });

  const { rows } = await sql`SELECT ${text}::timestamptz AS instant`.execute(database);

  expect(rows).toEqual([{ instant: expected }]);
});
