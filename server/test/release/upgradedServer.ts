import { cp, readFile } from 'node:fs/promises';

import { afterAll, beforeAll, onTestFinished } from 'vitest';

import account from './fixtures/account.json';
import {
  createLocalDatabase,
  dropDatabase,
  executeStatement,
} from '../../../dev/server/localDatabase';
import { createApiClient } from '../apiClient';
import { startTestServer } from '../startTestServer';
import { generateTestDatabaseUrl } from '../testDatabase';

const DUMP_FILE = new URL('fixtures/database.sql', import.meta.url);
const STORAGE_DIRECTORY = new URL('fixtures/storage', import.meta.url);

/** Importing this module loads the release's dump into this database, which each test clones. */
const templateDatabaseUrl = generateTestDatabaseUrl();

beforeAll(async () => {
  await createLocalDatabase(templateDatabaseUrl);
  await executeStatement(templateDatabaseUrl, await readFile(DUMP_FILE, 'utf8'));
});
afterAll(() => dropDatabase(templateDatabaseUrl));

/**
 * Starts the current server on the release's database and files, at the time of their recording.
 * `lender` uses the session token that the release issued. `setupStatements` run before the upgrade.
 */
export async function startUpgradedServer(setupStatements = '') {
  const databaseUrl = generateTestDatabaseUrl();
  await createLocalDatabase(databaseUrl, templateDatabaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await executeStatement(databaseUrl, setupStatements);

  const server = await startTestServer(databaseUrl, { now: account.recordedAt });
  onTestFinished(server.close);
  await cp(STORAGE_DIRECTORY, server.storageDirectory, { recursive: true });

  const lender = createApiClient(server.app, { authorization: `Bearer ${account.sessionToken}` });
  return { server, lender, databaseUrl };
}
