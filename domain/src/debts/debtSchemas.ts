import { z } from 'zod';

import { debtStatusSchema } from './debtStatus';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { amountMinorSchema, currencySchema } from '../money/currencies';
import { recurrenceSchema } from '../recurrence/cycleDates';
import { dailyLimitSchema } from '../reminders/dailyLimits';
import { deliverySchema } from '../reminders/deliverySchema';
import {
  channelSchema,
  channelsSchema,
  reminderIntervalSchema,
} from '../reminders/reminderSettings';
import {
  allowBlank,
  idSchema,
  multilineTextSchema,
  singleLineTextSchema,
} from '../text/textSchemas';

/** The fields that the lender sets. */
export const debtFieldsSchema = z.object({
  debtorId: idSchema,
  title: singleLineTextSchema.min(1).max(100),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  loanDate: calendarDateSchema.nullable().describe('When an older loan was made'),
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  recurrence: recurrenceSchema,
  reminderIntervalDays: reminderIntervalSchema,
  channels: channelsSchema,
  remindersPaused: z.boolean(),
  notes: allowBlank(multilineTextSchema.max(2000)),
});
export type DebtFields = z.infer<typeof debtFieldsSchema>;

const submittedAtSchema = instantSchema
  .optional()
  .describe('When the lender pressed Save. The default and the maximum is the current time.');

export const createDebtSchema = debtFieldsSchema.extend({
  id: idSchema.optional(),
  loanDate: debtFieldsSchema.shape.loanDate.default(null),
  recurrence: recurrenceSchema.default('none'),
  remindersPaused: z.boolean().default(false),
  notes: debtFieldsSchema.shape.notes.default(null),
  submittedAt: submittedAtSchema,
});
export type CreateDebtRequest = z.infer<typeof createDebtSchema>;

export const updateDebtSchema = debtFieldsSchema
  .partial()
  .extend({ submittedAt: submittedAtSchema });
export type UpdateDebtRequest = z.infer<typeof updateDebtSchema>;

export const statusActionSchema = z.object({
  claimedAt: instantSchema
    .nullish()
    .describe('If set, the action is refused unless the debt still has this claim'),
});
export type StatusActionRequest = z.infer<typeof statusActionSchema>;

export const debtSchema = debtFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  debtorName: z.string().describe('Kept after the debtor is deleted'),
  outstandingMinor: z.int().describe('amountMinor minus the payments'),
  status: debtStatusSchema,
  parentSeriesId: idSchema.nullable(),
  receiptId: idSchema.nullable(),

  nextReminderAt: instantSchema.nullable(),
  intervalStartAt: instantSchema
    .nullable()
    .describe('The time from which nextReminderAt counts one interval, if it does'),
  lastManualReminderAt: instantSchema.nullable().describe('The last accepted "Send now"'),
  deliveries: z.array(deliverySchema).describe('Queued reminders, at most one per channel'),
  reminderDeferral: dailyLimitSchema
    .nullable()
    .describe('The daily limit for which a reminder is waiting'),
  sentChannels: z
    .array(channelSchema)
    .describe("Channels on which a reminder was sent to the debtor's current address"),
  failedChannels: z.array(channelSchema).describe('Channels whose latest send attempt failed'),

  viewToken: z.string(),
  lastViewedAt: instantSchema.nullable(),
  lastViewPushAt: instantSchema.nullable().describe('The last view that alerted the lender'),

  claimedAt: instantSchema.nullable().describe('Null unless the debt is claimed'),
  claimedAmountMinor: z.int().nullable(),
  claimMessage: z.string().nullable(),
  claimAlertAt: instantSchema
    .nullable()
    .describe('When an unanswered claim alerts the lender again'),
  promisedDate: calendarDateSchema.nullable().describe("The debtor's latest promise"),
  firstPromisedDate: calendarDateSchema.nullable().describe('The promise that postpones reminders'),
  disputedAt: instantSchema.nullable().describe('Null once dismissed or the debt is closed'),
  disputeMessage: z.string().nullable(),
  lastDisputedAt: instantSchema.nullable().describe('Kept after the dispute is dismissed'),

  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Debt = z.infer<typeof debtSchema>;
