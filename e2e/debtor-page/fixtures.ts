import { test as baseTest } from '@playwright/test';

import { createLocalDatabase, dropDatabase } from '../../dev/server/localDatabase';
import { createLender, type TestLender } from '../../server/test/factories';
import { startTestServer, type TestServer } from '../../server/test/startTestServer';
import { generateTestDatabaseUrl } from '../../server/test/testDatabase';

/** Each worker has its own server and database, and each test its own lender. */
export const test = baseTest.extend<{ lender: TestLender }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const databaseUrl = generateTestDatabaseUrl();
      await createLocalDatabase(databaseUrl);
      const server: TestServer = await startTestServer(databaseUrl, {
        services: { getPublicUrl: () => server.app.listeningOrigin },
      });
      await server.app.listen({ host: '127.0.0.1', port: 0 });

      await provideFixture(server);

      await server.close();
      await dropDatabase(databaseUrl);
    },
    { scope: 'worker' },
  ],
  lender: async ({ server }, provideFixture) =>
    provideFixture(await createLender(server, { displayName: 'Lena Fischer' })),
  baseURL: ({ server }, provideFixture) => provideFixture(server.app.listeningOrigin),
  javaScriptEnabled: false,
  viewport: { width: 320, height: 568 },
});
