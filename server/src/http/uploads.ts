import path from 'node:path';

import { MAX_FILE_BYTES } from '@dueleaf/domain';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from './ApiError';
import type { HttpApp } from './createHttpApp';
import { computeSha256 } from '../security/tokens';

const MAX_FILE_NAME_LENGTH = 120;
const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 };

export class UploadedFile {
  readonly fileName: string;
  readonly content: Buffer;

  constructor(fileName: string, content: Buffer) {
    this.fileName = fileName;
    this.content = content;
  }

  /** The request hash of an idempotency key is computed from the body as JSON. */
  toJSON(): string[] {
    return [this.fileName, computeSha256(this.content).toString('hex')];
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

/** A long name keeps its end, which has the extension. */
function normalizeFileName(rawName = ''): string {
  const baseName = path.win32.basename(decodeFileName(rawName));
  const name = baseName
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  return Array.from(name).slice(-MAX_FILE_NAME_LENGTH).join('') || 'file';
}

async function readParts(request: FastifyRequest): Promise<object> {
  const entries: [string, unknown][] = [];
  for await (const part of request.parts()) {
    const value =
      part.type === 'file'
        ? new UploadedFile(normalizeFileName(part.filename), await part.toBuffer())
        : part.value;
    entries.push([part.fieldname, value]);
  }
  return Object.fromEntries(entries);
}

/** Gives the routes of the encapsulated `app` a multipart request's fields and file as its body. */
export function configureUploads(app: HttpApp): void {
  app.removeAllContentTypeParsers();
  app.register(multipart, { limits: MULTIPART_LIMITS });

  app.addHook('preValidation', async (request) => {
    request.body = await readParts(request).catch((error: FastifyError) => {
      throw error.statusCode === 413
        ? new ApiError(
            'payload_too_large',
            `The body must hold one file of at most ${MAX_FILE_BYTES} bytes`,
          )
        : new ApiError('invalid_input', `The multipart body is malformed: ${error.message}`);
    });
  });
}
