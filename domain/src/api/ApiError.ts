import type { ErrorCode } from './errorSchema';
import type { DebtStatus } from '../debts/debtStatus';

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number;
}

/** An error with a `code` of the HTTP API. A rule throws it to refuse a request. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors?: Record<string, string>;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, message, { fieldErrors: { [field]: message } });
}

/** Another lender's record is reported in the same way as one that does not exist. */
export function throwNotFound(recordType: string, id: string): never {
  throw new ApiError('not_found', `${recordType} ${id} does not exist`);
}

export function throwInvalidStatus(action: string, status: DebtStatus): never {
  throw new ApiError('invalid_status', `${action} is not allowed in status ${status}`);
}
