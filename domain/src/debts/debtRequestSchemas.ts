import { z } from 'zod';

import { debtFieldsSchema, debtSchema } from './debtSchemas';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { addressAdditionSchema, createDebtorSchema, debtorSchema } from '../debtors/debtorSchemas';
import { recurrenceSchema } from '../recurrence/cycleDates';
import { channelSchema } from '../reminders/reminderSettings';
import { lenderMessageSchema, rejectionReasonSchema } from '../replies/replySchemas';
import { createExpectedSchema } from '../rules/expectedValues';
import { idSchema } from '../text/textSchemas';

export const MAX_BATCH_ITEM_COUNT = 2000;

export const expectedDebtSchema = createExpectedSchema(debtSchema);

const submittedAtSchema = instantSchema
  .optional()
  .describe('When the lender pressed Save. The default and the maximum is the current time.');

const applyToSeriesSchema = z
  .boolean()
  .optional()
  .describe(
    "Whether the change also applies to the cycles that the debt's series has yet to create",
  );

// A new field must have no `default`, which would change the hash of an already accepted request.
export const createDebtSchema = debtFieldsSchema
  .partial({ reminderTone: true, reminderMessage: true, installmentPlan: true })
  .extend({
    id: idSchema.optional(),
    loanDate: debtFieldsSchema.shape.loanDate.default(null),
    dueDate: calendarDateSchema.optional().describe('Required unless installmentPlan is set'),
    recurrence: recurrenceSchema.default('none'),
    remindersPaused: z.boolean().default(false),
    notes: debtFieldsSchema.shape.notes.default(null),
    submittedAt: submittedAtSchema,
  });
export type CreateDebtRequest = z.infer<typeof createDebtSchema>;

export const createDebtBatchSchema = z.object({
  debtors: z.array(createDebtorSchema).max(MAX_BATCH_ITEM_COUNT).optional(),
  debts: z.array(createDebtSchema).min(1).max(MAX_BATCH_ITEM_COUNT),
  groupTitle: debtFieldsSchema.shape.title.optional(),
  addedAddresses: z
    .array(addressAdditionSchema)
    .max(MAX_BATCH_ITEM_COUNT)
    .optional()
    .describe('For existing debtors of debts. An address that a debtor already has is kept.'),
});
export type CreateDebtBatchRequest = z.infer<typeof createDebtBatchSchema>;

export const debtBatchSchema = z.object({
  id: idSchema,
  debtors: z.array(debtorSchema),
  debts: z.array(debtSchema),
});
export type DebtBatch = z.infer<typeof debtBatchSchema>;

/** The body of an action that has no parameters of its own. */
export const debtActionSchema = z.object({ expected: expectedDebtSchema });
export type DebtActionRequest = z.infer<typeof debtActionSchema>;

export const updateDebtSchema = debtFieldsSchema.partial().extend({
  submittedAt: submittedAtSchema,
  applyToSeries: applyToSeriesSchema,
  expected: expectedDebtSchema,
});
export type UpdateDebtRequest = z.infer<typeof updateDebtSchema>;

export const deleteDebtSchema = debtActionSchema.extend({ applyToSeries: applyToSeriesSchema });
export type DeleteDebtRequest = z.infer<typeof deleteDebtSchema>;

export const statusActionSchema = debtActionSchema.extend({
  claimedAt: instantSchema
    .nullish()
    .describe('If set, the action is refused unless the debt still has this claim'),
  paidDate: calendarDateSchema.optional().describe('mark-paid, confirm: the date of the payment'),
  notifyDebtor: z.boolean().optional().describe('mark-paid, confirm: sends a payment notice'),
  expectedTotalMinor: z
    .int()
    .optional()
    .describe('confirm: the sum that it is expected to record on all debts of the claim'),
  reason: rejectionReasonSchema.optional().describe('reject: the default is not_received'),
  message: lenderMessageSchema.optional().describe('reject: shown to the debtor'),
  applyToSeries: z.boolean().optional().describe("cancel: also turns the debt's series off"),
});
export type StatusActionRequest = z.infer<typeof statusActionSchema>;

export const dismissDisputeSchema = debtActionSchema.extend({
  message: lenderMessageSchema.optional(),
});
export type DismissDisputeRequest = z.infer<typeof dismissDisputeSchema>;

export const releaseRemindersSchema = z.object({
  debtIds: z.array(idSchema).min(1).max(MAX_BATCH_ITEM_COUNT),
  deferredDebtIds: z
    .array(idSchema)
    .max(MAX_BATCH_ITEM_COUNT)
    .optional()
    .describe('The debtIds whose first reminder is scheduled in the send window, not sent at once'),
  submittedAt: submittedAtSchema,
});
export type ReleaseRemindersRequest = z.infer<typeof releaseRemindersSchema>;

export const startRemindersSchema = z.object({
  debts: z
    .array(z.object({ id: idSchema, debtorId: idSchema, channel: channelSchema }))
    .min(1)
    .max(MAX_BATCH_ITEM_COUNT),
});
export type StartRemindersRequest = z.infer<typeof startRemindersSchema>;
