import { z } from 'zod';

import { instantSchema } from '../dates/calendarDate';
import { currencySchema } from '../money/currencies';
import { paymentKindSchema } from '../payments/paymentSchemas';
import { rejectionReasonSchema } from '../replies/replySchemas';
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
  'claim_withdrawn',
  'dispute_answered',
  'acknowledged',
  'shared',
  'attachment_removed',
  'notice_sent',
  'notice_failed',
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
        'reminder_sent, reminder_failed, notice_sent, notice_failed, opted_out, opted_in: the channel. ' +
        'attachment_added, attachment_removed: the file name. ' +
        'promised: the date. ' +
        "claim_rejected, dispute_answered: the lender's message. " +
        "claimed_paid, disputed: the debtor's message.",
    ),
  reason: rejectionReasonSchema.nullable().describe('Set for claim_rejected'),
  paymentKind: paymentKindSchema.nullable().describe('Set for the events of a payment'),
  fieldChanges: z
    .array(z.object({ field: z.string(), oldValue: z.unknown(), newValue: z.unknown() }))
    .nullable()
    .describe('Set for edited'),
  groupId: idSchema.nullable().describe('Shared by the events of one action on several debts'),
  amountMinor: z
    .int()
    .describe('The amount paid or claimed, or else the amount outstanding at the time'),
  currency: currencySchema,
  debtTitle: z.string(),
  debtorName: z.string(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
