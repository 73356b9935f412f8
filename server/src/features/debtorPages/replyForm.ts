import { allowBlank, type AmountErrorReason, multilineTextSchema } from '@dueleaf/domain';
import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 500;

/** The fields of the page's forms, as typed. */
export const replyFormSchema = z
  .object({ message: z.string(), amount: z.string(), promisedDate: z.string() })
  .partial();
export type ReplyForm = z.infer<typeof replyFormSchema>;

type FormErrorReason =
  AmountErrorReason | 'message_invalid' | 'message_missing' | 'date_out_of_range';

/** Invalid input, which the page shows again with the text for `reason` beside `field`. */
export class FormError extends Error {
  readonly field: keyof ReplyForm;
  readonly reason: FormErrorReason;

  constructor(field: keyof ReplyForm, reason: FormErrorReason) {
    super(`${field} is invalid: ${reason}`);
    this.field = field;
    this.reason = reason;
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
