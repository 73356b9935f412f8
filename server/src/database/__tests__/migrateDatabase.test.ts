import { expect, it, onTestFinished } from 'vitest';

import { createLocalDatabase, dropDatabase } from '../../../../dev/server/localDatabase';
import { createTestServer } from '../../../test/createTestServer';
import { generateTestDatabaseUrl } from '../../../test/testDatabase';

it('lets several servers start at once on an empty database', async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await createLocalDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const servers = await Promise.all([1, 2, 3].map(() => createTestServer({ databaseUrl })));

  const responses = await Promise.all(servers.map((server) => server.get('/rates')));
  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});
