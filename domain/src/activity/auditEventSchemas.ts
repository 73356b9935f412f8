import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { currencySchema } from '../money/currencies';
import { idSchema } from '../text/textSchemas';

export const auditEventTypeSchema = z.enum([
  'created',
  'edited',
  'reminder_sent',
  'reminder_failed',
  'viewed',
  'claimed_paid',
  'paid',
  'claim_rejected',
  'cancelled',
  'attachment_added',
  'payment_recorded',
  'payment_deleted',
  'promised',
  'disputed',
  'opted_out',
  'opted_in',
]);
export type AuditEventType = z.infer<typeof auditEventTypeSchema>;

export const auditEventSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  debtId: idSchema,
  type: auditEventTypeSchema,
  actor: z.enum(['lender', 'debtor', 'system']),
  at: instantSchema,
  detail: z
    .string()
    .nullable()
    .describe(
      'edited: the changed field names, comma-separated. ' +
        'reminder_sent, reminder_failed, opted_out, opted_in: the channel. ' +
        'attachment_added: the file name. ' +
        'promised: the date. ' +
        "claimed_paid, disputed: the debtor's message.",
    ),
  amountMinor: z
    .int()
    .describe('The amount paid or claimed, or else the amount outstanding at the time'),
  currency: currencySchema,
  debtTitle: z.string(),
  debtorName: z.string(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
