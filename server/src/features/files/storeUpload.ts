import { randomUUID } from 'node:crypto';

import type { Attachment } from '@dueleaf/domain';
import { fileTypeFromBuffer } from 'file-type';

import { cleanUpFile } from './cleanUpFile';
import { insertFileCleanup } from './fileCleanupRepository';
import { ApiError, createFieldError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/uploads';
import type { ServerContext } from '../../services';
import { addMilliseconds, HOUR_MS } from '../../time/instants';

export type StoredFile = Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes' | 'storageKey'>;

/** Longer than any request, so that only the file of a process that died is erased this way. */
const ORPHAN_CLEANUP_DELAY_MS = HOUR_MS;

/** The name and the declared type are ignored, because the client chooses them. */
async function detectMimeType(content: Buffer, allowedTypes: readonly string[]): Promise<string> {
  // Some generators write whitespace before the PDF header, which viewers accept.
  const isPaddedPdf = /^\s+%PDF-/.test(content.toString('latin1', 0, 1024));
  const mimeType =
    (await fileTypeFromBuffer(content))?.mime ?? (isPaddedPdf ? 'application/pdf' : 'unknown');
  if (!allowedTypes.includes(mimeType)) {
    const message = `file has the type ${mimeType}, expected one of ${allowedTypes.join(', ')}`;
    throw createFieldError('unsupported_media_type', 'file', message);
  }
  return mimeType;
}

/**
 * Writes an upload to storage and calls `saveReference`. The file is erased again unless that
 * commits a row which refers to it, so a refused or replayed request leaves nothing behind.
 */
export async function storeUpload(
  context: ServerContext,
  { fileName, content }: UploadedFile,
  allowedTypes: readonly string[],
  saveReference: (file: StoredFile) => Promise<void>,
): Promise<void> {
  const { database, clock, fileStorage, logger } = context;
  const mimeType = await detectMimeType(content, allowedTypes);
  const storageKey = randomUUID();
  const cleanupTime = addMilliseconds(clock.getTime(), ORPHAN_CLEANUP_DELAY_MS);
  const cleanup = await insertFileCleanup(database, storageKey, cleanupTime);

  try {
    await fileStorage.writeFile(storageKey, content).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', 'The file storage is not writable', { cause });
    });
    await saveReference({ fileName, mimeType, sizeBytes: content.length, storageKey });
  } finally {
    await cleanUpFile(context, cleanup).catch((error) =>
      logger.warn(error, 'A file cleanup failed and will be repeated'),
    );
  }
}
