import { afterAll, beforeAll, beforeEach, inject, onTestFinished } from 'vitest';

import { startTestServer, type TestServerOptions } from './startTestServer';
import { generateTestDatabaseUrl } from './testDatabase';
import {
  createLocalDatabase,
  dropDatabase,
  executeStatement,
} from '../../dev/server/localDatabase';

/** Importing this module gives the test file its own database, which is emptied before each test. */
export const testDatabaseUrl = generateTestDatabaseUrl();

beforeAll(() => createLocalDatabase(testDatabaseUrl, inject('templateDatabaseUrl')));
beforeEach(() =>
  executeStatement(
    testDatabaseUrl,
    'DELETE FROM users; DELETE FROM file_cleanups; DELETE FROM rate_cache; DELETE FROM rate_limit_counters',
  ),
);
afterAll(() => dropDatabase(testDatabaseUrl));

/** Starts a server that closes with the current test. The servers of one test share a database. */
export async function createTestServer(options?: TestServerOptions) {
  const server = await startTestServer(testDatabaseUrl, options);
  onTestFinished(server.close);
  return server;
}
