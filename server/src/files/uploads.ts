import path from 'node:path';

import { MAX_FILE_BYTES } from '@dueleaf/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { cleanUpFile } from './cleanUpFile';
import { configureMultipartBody, readMultipartBody } from './multipartBody';
import {
  reserveStorage,
  type StorageReservation,
  type StoredContent,
  storeUpload,
} from './storeUpload';
import type { HttpApp } from '../http/createHttpApp';
import type { ServerContext } from '../services';

const MAX_FILE_NAME_LENGTH = 120;

export class UploadedFile {
  readonly fileName: string;
  readonly content: StoredContent;

  constructor(fileName: string, content: StoredContent) {
    this.fileName = fileName;
    this.content = content;
  }

  /** The request hash of an idempotency key is computed from the body as JSON. */
  toJSON(): string[] {
    return [this.fileName, this.content.sha256];
  }
}

export const uploadedFileSchema = z
  .instanceof(UploadedFile, { error: 'must be a file' })
  .meta({ type: 'string', format: 'binary' });

/** React Native percent-encodes the name. Other clients may send a literal "%". */
function decodeFileName(rawName: string): string {
  try {
    return decodeURIComponent(rawName);
  } catch {
    return rawName;
  }
}

/** Keeps the last `MAX_FILE_NAME_LENGTH` characters, which include the extension. */
function normalizeFileName(rawName = ''): string {
  const baseName = path.win32.basename(decodeFileName(rawName));
  const name = baseName
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  return Array.from(name).slice(-MAX_FILE_NAME_LENGTH).join('') || 'file';
}

/**
 * For the routes of the encapsulated `app`, sets `request.body` to the multipart fields and the
 * `UploadedFile`. The file is deleted unless the route commits a row with its `storageKey`, so a
 * refused or replayed request leaves no orphaned file.
 */
export function configureUploads(app: HttpApp, context: ServerContext): void {
  const reservations = new WeakMap<FastifyRequest, StorageReservation>();

  configureMultipartBody(app, async (request) => {
    const reservation = await reserveStorage(context);
    reservations.set(request, reservation);
    return readMultipartBody(request, MAX_FILE_BYTES, async ({ file, filename }) => {
      const content = await storeUpload(context, reservation.storageKey, file);
      return new UploadedFile(normalizeFileName(filename), content);
    });
  });

  app.addHook('onSend', async (request, reply) => {
    const reservation = reservations.get(request);
    // After a 500 the transaction may still commit, so the file is left to the `cleanUpFile` job.
    if (reservation && reply.statusCode !== 500) {
      await cleanUpFile(context, reservation).catch((error) =>
        request.log.warn(error, 'A file cleanup failed and will be repeated'),
      );
    }
  });
}
