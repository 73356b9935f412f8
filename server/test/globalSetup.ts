import type { TestProject } from 'vitest/node';

import { generateTestDatabaseUrl } from './testDatabase';
import { createLocalDatabase, dropDatabase } from '../../dev/server/localDatabase';
import { createPool } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { throwDatabaseSettingError } from '../src/startup/command';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = generateTestDatabaseUrl();
  await createLocalDatabase(databaseUrl).catch(throwDatabaseSettingError);

  const pool = createPool({ databaseUrl, maxConnectionCount: 2, onError: console.error });
  try {
    await migrateDatabase(pool).finally(() => pool.end());
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }

  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
