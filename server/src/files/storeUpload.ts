import { createHash, randomUUID } from 'node:crypto';

import { addMilliseconds, HOUR_MS } from '@dueleaf/domain';

import { insertFileCleanup } from './fileCleanupRepository';
import type { ServerContext } from '../services';

export interface StorageReservation {
  storageKey: string;
  cleanupId: number;
}

export interface StoredContent {
  storageKey: string;
  sizeBytes: number;
  sha256: string;
}

/** Exceeds the request timeout, so that a cleanup cannot delete the file of a running upload. */
const ORPHAN_CLEANUP_DELAY_MS = HOUR_MS;

/** Returns the key for a new file, and the cleanup that deletes it unless a row refers to it. */
export async function reserveStorage({
  database,
  clock,
}: ServerContext): Promise<StorageReservation> {
  const storageKey = randomUUID();
  const cleanupTime = addMilliseconds(clock.getTime(), ORPHAN_CLEANUP_DELAY_MS);
  return { storageKey, ...(await insertFileCleanup(database, storageKey, cleanupTime)) };
}

/** Writes `content` as it arrives, so that no upload is held in memory. */
export async function storeUpload(
  { fileStorage }: ServerContext,
  storageKey: string,
  content: AsyncIterable<Buffer>,
): Promise<StoredContent> {
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      hash.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }

  await fileStorage.writeFile(storageKey, measureChunks());
  return { storageKey, sizeBytes, sha256: hash.digest('hex') };
}
