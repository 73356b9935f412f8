import path from 'node:path';

import { ApiError, MAX_FILE_BYTES } from '@dueleaf/domain';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { cleanUpFile } from './cleanUpFile';
import {
  reserveStorage,
  type StorageReservation,
  type StoredContent,
  storeUpload,
} from './storeUpload';
import type { HttpApp } from '../http/createHttpApp';
import { createKeyedQueue } from '../security/keyedQueue';
import type { ServerContext } from '../services';

const MAX_FILE_NAME_LENGTH = 120;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 };

/** Bounds the disk space of one lender's unfinished uploads, which the quota does not count. */
const UPLOAD_CONCURRENCY = 10;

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

function throwMultipartError(error: FastifyError): never {
  if (error instanceof ApiError) {
    throw error;
  }
  throw error.statusCode === 413
    ? new ApiError(
        'payload_too_large',
        `The body must hold one file of at most ${MAX_FILE_BYTES} bytes`,
      )
    : new ApiError('invalid_input', `The multipart body is malformed: ${error.message}`);
}

async function readParts(
  context: ServerContext,
  request: FastifyRequest,
  storageKey: string,
): Promise<object> {
  // `request.parts` never ends for a request that was aborted before the call.
  if (request.raw.destroyed) {
    throw new ApiError('invalid_input', 'The client aborted the request');
  }

  const entries: [string, unknown][] = [];
  for await (const part of request.parts()) {
    if (part.type === 'file') {
      // By itself, the plugin reports an oversized file only after it has received all of it.
      const { RequestFileTooLargeError } = request.server.multipartErrors;
      part.file.once('limit', () => part.file.destroy(new RequestFileTooLargeError()));
      const content = await storeUpload(context, storageKey, part.file);
      entries.push([part.fieldname, new UploadedFile(normalizeFileName(part.filename), content)]);
    } else {
      entries.push([part.fieldname, part.value]);
    }
  }
  return Object.fromEntries(entries);
}

/**
 * For the routes of the encapsulated `app`, sets `request.body` to the multipart fields and the
 * `UploadedFile`. The file is deleted unless the route commits a row with its `storageKey`, so a
 * refused or replayed request leaves no orphaned file.
 */
export function configureUploads(app: HttpApp, context: ServerContext): void {
  const reservations = new WeakMap<FastifyRequest, StorageReservation>();
  const enqueueUpload = createKeyedQueue({ concurrency: UPLOAD_CONCURRENCY });
  app.removeAllContentTypeParsers();
  app.register(multipart, { limits: MULTIPART_LIMITS });

  async function receiveUpload(request: FastifyRequest): Promise<object> {
    const reservation = await reserveStorage(context);
    reservations.set(request, reservation);
    return readParts(context, request, reservation.storageKey).catch(throwMultipartError);
  }

  app.addHook('preValidation', async (request) => {
    request.body = await enqueueUpload(request.scope.ownerId, () => receiveUpload(request))
      // Drains the request after a failure, so that the client can finish and read the response.
      .finally(() => request.raw.unpipe().resume());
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
