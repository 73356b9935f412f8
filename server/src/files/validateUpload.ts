import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import { type Attachment, createFieldError } from '@dueleaf/domain';
import { fileTypeFromFile } from 'file-type';

import type { UploadedFile } from './uploads';
import type { ServerContext } from '../services';

export type StoredFile = Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes' | 'storageKey'>;

/** The name and the declared type are ignored, because the client chooses them. */
async function detectMimeType(filePath: string): Promise<string> {
  // PDF viewers accept the header anywhere in the first 1024 bytes.
  const isPaddedPdf = /%PDF-\d\.\d/.test(await text(createReadStream(filePath, { end: 1023 })));
  return (await fileTypeFromFile(filePath))?.mime ?? (isPaddedPdf ? 'application/pdf' : 'unknown');
}

/** Throws unless the file has one of `allowedTypes`. Returns the values for a row that refers to it. */
export async function validateUpload(
  { fileStorage }: ServerContext,
  { fileName, content: { storageKey, sizeBytes } }: UploadedFile,
  allowedTypes: readonly string[],
): Promise<StoredFile> {
  const mimeType = await detectMimeType(await fileStorage.getReadablePath(storageKey));
  if (!allowedTypes.includes(mimeType)) {
    const message = `file has the type ${mimeType}, expected one of ${allowedTypes.join(', ')}`;
    throw createFieldError('unsupported_media_type', 'file', message);
  }
  return { fileName, mimeType, sizeBytes, storageKey };
}
