import type { DebtStatus, ErrorCode } from '@dueleaf/domain';

const STATUS_CODES: Record<ErrorCode, number> = {
  amount_too_large: 400,
  amount_below_payments: 400,
  currency_locked: 400,
  loan_date_in_future: 400,
  start_date_in_past: 400,
  due_date_too_early: 400,
  debtor_email_missing: 400,
  debtor_phone_missing: 400,
  invalid_input: 400,
  sms_unavailable: 400,
  payment_too_large: 400,
  paid_date_in_future: 400,
  provider_unavailable: 400,
  invalid_code: 400,
  wrong_password: 400,
  not_signed_in: 401,
  invalid_credentials: 401,
  invalid_provider_token: 401,
  plan_limit_reached: 403,
  pro_required: 403,
  purchase_rejected: 403,
  not_found: 404,
  email_taken: 409,
  account_exists: 409,
  id_taken: 409,
  invalid_status: 409,
  debtor_in_use: 409,
  address_in_use: 409,
  debtor_opted_out: 409,
  attachment_limit_reached: 409,
  payload_too_large: 413,
  image_too_large: 413,
  unsupported_media_type: 415,
  idempotency_key_reused: 422,
  reminder_cooldown: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

interface ApiErrorOptions extends ErrorOptions {
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number;
}

/** A refusal that is sent to the client. Throwing it rolls back the current transaction. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly fieldErrors?: Record<string, string>;
  readonly retryAfterMs?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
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

export function throwIdTaken(id: string | undefined): never {
  throw createFieldError('id_taken', 'id', `id ${id} is already in use`);
}

export function throwInvalidStatus(action: string, status: DebtStatus): never {
  throw new ApiError('invalid_status', `${action} is not allowed in status ${status}`);
}
