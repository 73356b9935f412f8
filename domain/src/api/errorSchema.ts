import { z } from 'zod';

import { DEBT_VIOLATION_CODES } from '../debts/debtRules';

const errorCodeSchema = z.enum([
  ...DEBT_VIOLATION_CODES,
  'invalid_input',
  'sms_unavailable',
  'payment_too_large',
  'paid_date_in_future',
  'paid_date_before_loan',
  'provider_unavailable',
  'invalid_code',
  'wrong_password',
  'not_signed_in',
  'invalid_credentials',
  'invalid_provider_token',
  'plan_limit_reached',
  'pro_required',
  'purchase_rejected',
  'not_found',
  'email_taken',
  'account_exists',
  'id_taken',
  'invalid_status',
  'record_changed',
  'debtor_in_use',
  'address_in_use',
  'debtor_opted_out',
  'attachment_limit_reached',
  'storage_quota_exceeded',
  'payload_too_large',
  'image_too_large',
  'unsupported_media_type',
  'import_empty',
  'import_too_many_rows',
  'import_unmatched_quote',
  'import_payments_export',
  'import_spliit_export',
  'idempotency_key_reused',
  'reminder_cooldown',
  'rate_limited',
  'internal_error',
  'service_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
