import { randomBytes } from 'node:crypto';

import { config as loadDotenv } from 'dotenv';

import { getLocalDatabaseUrl } from '../../dev/server/localDatabase';

/** The name is unique, so that several test runs can share one PostgreSQL server. */
export function generateTestDatabaseUrl() {
  loadDotenv({ path: new URL('../../.env', import.meta.url), quiet: true });
  return getLocalDatabaseUrl(`dueleaf_test_${randomBytes(8).toString('hex')}`);
}
