import type { TestProject } from 'vitest/node';

import { generateTestDatabaseUrl } from './testDatabase';
import { createLocalDatabase, dropDatabase } from '../../dev/server/localDatabase';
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

  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }

  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
