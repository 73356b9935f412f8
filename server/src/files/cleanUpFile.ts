import { deleteFileCleanup, findUnreferencedStorageKey } from './fileCleanupRepository';
import type { JobPayloads } from '../jobs/jobQueue';
import type { ServerContext } from '../services';

/** The job that deletes a stored file unless a row still refers to it. */
export async function cleanUpFile(
  { database, fileStorage }: ServerContext,
  { cleanupId }: JobPayloads['cleanUpFile'],
): Promise<void> {
  const storageKey = await findUnreferencedStorageKey(database, cleanupId);
  if (storageKey) {
    await fileStorage.deleteFile(storageKey);
  }
  await deleteFileCleanup(database, cleanupId);
}
