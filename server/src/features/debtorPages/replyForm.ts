import {
  allowBlank,
  type AmountErrorReason,
  ApiError,
  type CalendarDate,
  calendarDateSchema,
  type Currency,
  debtSchema,
  multilineTextSchema,
  parseAmount,
} from '@dueleaf/domain';
import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 500;

/** Each action is also the last path segment of its route. */
export type ReplyAction =
  'claim' | 'withdraw-claim' | 'promise' | 'dispute' | 'acknowledge' | 'stop-reminders';

/** The fields of the pages' forms, as submitted. */
export const replyFormSchema = z
  .object({
    message: z.string(),
    amount: z.string(),
    promisedDate: z.string(),
    /** Selects the debts of a claim on the statement. */
    currency: z.string(),
    /** `ShownValues` as JSON. */
    expected: z.string(),
    /** Present if the Enter key submitted the claim form. */
    implicitSubmit: z.string(),
  })
  .partial();
export type ReplyForm = z.infer<typeof replyFormSchema>;

const shownValuesSchema = debtSchema
  .pick({
    currency: true,
    amountMinor: true,
    outstandingMinor: true,
    planVersion: true,
    claimedAt: true,
    claimedAmountMinor: true,
    firstPromisedDate: true,
    disputedAt: true,
  })
  .extend({ amountDueMinor: z.int() })
  .partial();
/** The values that the page showed when it rendered a form. */
export type ShownValues = z.infer<typeof shownValuesSchema>;

export type FormErrorReason =
  | AmountErrorReason
  | 'amount_missing'
  | 'message_invalid'
  | 'message_missing'
  | 'date_out_of_range';

/** Invalid input, which the page shows again with the text for `reason` beside `field`. */
export class FormError extends Error {
  readonly field: keyof ReplyForm;
  readonly reason: FormErrorReason;
  readonly typedCurrency?: string;

  constructor(field: keyof ReplyForm, reason: FormErrorReason, typedCurrency?: string) {
    super(`${field} is invalid: ${reason}`);
    this.field = field;
    this.reason = reason;
    this.typedCurrency = typedCurrency;
  }
}

/** Returns no values for a form without `expected`, so that nothing is compared. */
export function parseShownValues({ expected }: ReplyForm): ShownValues {
  try {
    return expected ? shownValuesSchema.parse(JSON.parse(expected)) : {};
  } catch (error) {
    throw new ApiError('invalid_input', 'expected is not valid JSON of ShownValues', {
      cause: error,
    });
  }
}

const messageSchema = allowBlank(multilineTextSchema.max(MAX_MESSAGE_LENGTH));

/** Returns null for a blank message. */
export function parseMessage({ message = '' }: ReplyForm): string | null {
  const result = messageSchema.safeParse(message);
  if (!result.success) {
    throw new FormError('message', 'message_invalid');
  }
  return result.data;
}

/** Returns null for a blank amount, which only the form's button may submit. */
export function parseClaimedAmount(
  { amount, implicitSubmit }: ReplyForm,
  currency: Currency,
  locale: string,
): number | null {
  if (!amount?.trim()) {
    if (implicitSubmit !== undefined) {
      throw new FormError('amount', 'amount_missing');
    }
    return null;
  }

  const result = parseAmount(amount, currency, locale);
  if (result.ok) {
    return result.amountMinor;
  }
  throw result.reason === 'currency_mismatch'
    ? new FormError('amount', result.reason, result.typedCurrency)
    : new FormError('amount', result.reason);
}

export function parsePromisedDate({ promisedDate }: ReplyForm): CalendarDate {
  const result = calendarDateSchema.safeParse(promisedDate?.trim());
  if (!result.success) {
    throw new FormError('promisedDate', 'date_out_of_range');
  }
  return result.data;
}
