import { ApiError, type ErrorCode, type ErrorResponse } from '@dueleaf/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { STATUS_CODES } from './statusCodes';

/** Codes for the client errors that Fastify and its plugins raise. */
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertValidationError({ validation = [], validationContext }: FastifyError): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const { instancePath, message = 'is invalid' } of validation) {
    const field = instancePath.split('/')[1] || String(validationContext);
    fieldErrors[field] ??= message;
  }
  const summary = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('invalid_input', summary.join('; '), { fieldErrors });
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return convertValidationError(error);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(CODES_BY_STATUS[error.statusCode] ?? 'invalid_input', error.message);
  }
  return new ApiError('internal_error', 'The request failed on the server', { cause: error });
}

/** Sets the status and headers for `error`, logs a server fault, and returns the response body. */
export function prepareErrorResponse(error: FastifyError, reply: FastifyReply): ErrorResponse {
  const { code, message, fieldErrors, retryAfterMs, cause } = convertToApiError(error);
  const statusCode = STATUS_CODES[code];
  if (statusCode >= 500) {
    reply.log.error({ err: cause ?? error }, message);
  }
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  }
  reply.status(statusCode);
  return { code, message, fieldErrors };
}

export function sendJsonError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  // A download that fails at its first byte has already set the file's headers.
  reply.removeHeader('content-disposition').removeHeader('content-type').removeHeader('etag');
  reply.send(prepareErrorResponse(error, reply));
}
