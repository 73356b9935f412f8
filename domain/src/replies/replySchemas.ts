import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendarDate';
import { allowBlank, singleLineTextSchema } from '../text/textSchemas';

export const MAX_LENDER_MESSAGE_LENGTH = 200;

/** The lender's personal line in reminders, or their answer to a reply. */
export const lenderMessageSchema = allowBlank(singleLineTextSchema.max(MAX_LENDER_MESSAGE_LENGTH));

export const rejectionReasonSchema = z.enum(['not_received', 'already_recorded']);

export const answerSchema = z.object({
  type: z.enum([...rejectionReasonSchema.options, 'dispute']),
  message: z.string().nullable(),
});
export type Answer = z.infer<typeof answerSchema>;

const debtorActionTypeSchema = z.enum(['view', 'claim', 'promise', 'dispute', 'opt_out']);
export type DebtorAction = z.infer<typeof debtorActionTypeSchema>;

export const dailyActionCountsSchema = z.object({
  date: calendarDateSchema,
  counts: z.partialRecord(debtorActionTypeSchema, z.int()),
});
