import type { Instant } from '@dueleaf/domain';

import type { Database } from '../database/connection';
import type { JobPayloads } from '../jobs/jobQueue';

type CleanupPayload = JobPayloads['cleanUpFile'];

export function insertFileCleanup(
  database: Database,
  storageKey: string,
  runAt: Instant,
): Promise<CleanupPayload> {
  return database
    .insertInto('fileCleanups')
    .values({ storageKey, runAt })
    .returning('id as cleanupId')
    .executeTakeFirstOrThrow();
}

export function listDueFileCleanups(database: Database, now: Instant): Promise<CleanupPayload[]> {
  return database
    .selectFrom('fileCleanups')
    .select('id as cleanupId')
    .where('runAt', '<=', now)
    .execute();
}

/** Returns undefined when a row refers to the cleanup's file, or the cleanup is already done. */
export async function findUnreferencedStorageKey(
  database: Database,
  cleanupId: number,
): Promise<string | undefined> {
  const references = database
    .selectFrom('attachments')
    .select('storageKey')
    .unionAll(database.selectFrom('receipts').select('storageKey'));
  const row = await database
    .selectFrom('fileCleanups')
    .leftJoin(references.as('reference'), 'reference.storageKey', 'fileCleanups.storageKey')
    .select('fileCleanups.storageKey')
    .where('id', '=', cleanupId)
    .where('reference.storageKey', 'is', null)
    .executeTakeFirst();
  return row?.storageKey;
}

export async function deleteFileCleanup(database: Database, cleanupId: number): Promise<void> {
  await database.deleteFrom('fileCleanups').where('id', '=', cleanupId).execute();
}
