import { ApiError } from '@dueleaf/domain';
import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';

import type { HttpApp } from '../http/createHttpApp';
import { createKeyedQueue } from '../security/keyedQueue';

/** Consumes `part.file`, and returns the value of its field. */
type ReadFile = (part: MultipartFile) => Promise<unknown>;

const PART_LIMITS = { files: 1, fields: 10, fieldSize: 1000 };

/** Bounds the disk space and memory of one lender's unfinished uploads. */
const UPLOAD_CONCURRENCY = 10;

/** For the routes of the encapsulated `app`, sets `request.body` to the result of `readBody`. */
export function configureMultipartBody(
  app: HttpApp,
  readBody: (request: FastifyRequest) => Promise<object>,
): void {
  const enqueueUpload = createKeyedQueue({ concurrency: UPLOAD_CONCURRENCY });
  app.removeAllContentTypeParsers();
  app.register(multipart);

  app.addHook('preValidation', async (request) => {
    request.body = await enqueueUpload(request.scope.ownerId, () => readBody(request))
      // Drains the request after a failure, so that the client can finish and read the response.
      .finally(() => request.raw.unpipe().resume());
  });
}

function throwMultipartError(error: FastifyError, maxFileBytes: number): never {
  if (error instanceof ApiError) {
    throw error;
  }
  throw error.statusCode === 413
    ? new ApiError(
        'payload_too_large',
        `The body must hold one file of at most ${maxFileBytes} bytes`,
      )
    : new ApiError('invalid_input', `The multipart body is malformed: ${error.message}`);
}

async function readParts(
  request: FastifyRequest,
  maxFileBytes: number,
  readFile: ReadFile,
): Promise<object> {
  // `request.parts` never ends for a request that was aborted before the call.
  if (request.raw.destroyed) {
    throw new ApiError('invalid_input', 'The client aborted the request');
  }

  const entries: [string, unknown][] = [];
  for await (const part of request.parts({ limits: { ...PART_LIMITS, fileSize: maxFileBytes } })) {
    if (part.type === 'file') {
      // By itself, the plugin reports an oversized file only after it has received all of it.
      const { RequestFileTooLargeError } = request.server.multipartErrors;
      part.file.once('limit', () => part.file.destroy(new RequestFileTooLargeError()));
      entries.push([part.fieldname, await readFile(part)]);
    } else {
      entries.push([part.fieldname, part.value]);
    }
  }
  return Object.fromEntries(entries);
}

/** Returns the fields of a multipart request with at most one file. */
export function readMultipartBody(
  request: FastifyRequest,
  maxFileBytes: number,
  readFile: ReadFile,
): Promise<object> {
  return readParts(request, maxFileBytes, readFile).catch((error: FastifyError) =>
    throwMultipartError(error, maxFileBytes),
  );
}
