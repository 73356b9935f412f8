import { z } from 'zod';

import { debtStatusSchema } from './debtStatus';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { installmentPlanSchema } from '../installments/installmentPlanSchema';
import { amountMinorSchema, currencySchema } from '../money/currencies';
import { recurrenceSchema } from '../recurrence/cycleDates';
import { dailyLimitSchema } from '../reminders/dailyLimits';
import { deliverySchema } from '../reminders/deliverySchema';
import {
  channelSchema,
  channelsSchema,
  REMINDER_TONES,
  reminderIntervalSchema,
} from '../reminders/reminderSettings';
import {
  answerSchema,
  dailyActionCountsSchema,
  lenderMessageSchema,
} from '../replies/replySchemas';
import { pickFields } from '../rules/recordFields';
import {
  allowBlank,
  idSchema,
  multilineTextSchema,
  singleLineTextSchema,
} from '../text/textSchemas';

export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;

/** The fields that the lender sets. */
export const debtFieldsSchema = z.object({
  debtorId: idSchema,
  title: singleLineTextSchema.min(1).max(MAX_TITLE_LENGTH),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  loanDate: calendarDateSchema.nullable().describe('When an older loan was made'),
  startDate: calendarDateSchema,
  dueDate: calendarDateSchema,
  recurrence: recurrenceSchema,
  reminderIntervalDays: reminderIntervalSchema,
  channels: channelsSchema,
  remindersPaused: z.boolean(),
  notes: allowBlank(multilineTextSchema.max(MAX_NOTES_LENGTH)),
  reminderTone: z.enum(REMINDER_TONES),
  reminderMessage: lenderMessageSchema.describe('A personal line in reminder emails'),
  installmentPlan: installmentPlanSchema.nullable(),
});
export type DebtFields = z.infer<typeof debtFieldsSchema>;

const DEBT_FIELD_NAMES = debtFieldsSchema.keyof().options;

export function getDebtFields(debt: DebtFields): DebtFields {
  return pickFields(debt, DEBT_FIELD_NAMES);
}

export const debtSchema = debtFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  debtorName: z.string().describe('Kept after the debtor is deleted'),
  outstandingMinor: z.int().describe('amountMinor minus the payments'),
  status: debtStatusSchema,
  closedAt: instantSchema.nullable().describe('When it was paid or cancelled'),
  parentSeriesId: idSchema.nullable(),
  receiptId: idSchema.nullable(),
  batchId: idSchema.nullable().describe('Shared by the debts that one request created'),
  groupTitle: z.string().nullable().describe('Set if the debts of batchId are shown as a group'),
  planVersion: z.int().describe('Incremented by each change of installmentPlan'),
  paidBeforePlanMinor: z.int().describe('The sum of the payments with a lower planVersion'),

  nextReminderAt: instantSchema.nullable(),
  intervalStartAt: instantSchema
    .nullable()
    .describe('The time from which nextReminderAt counts one interval, if it does'),
  lastReminderDate: calendarDateSchema
    .nullable()
    .describe('No installment reminder is due for this or an earlier date'),
  syncHoldUntil: instantSchema
    .nullable()
    .describe("Holds the first reminder for a device's queued changes"),
  minDueAlertDate: calendarDateSchema.nullable().describe('An earlier due date raises no alert'),
  lastManualReminderAt: instantSchema
    .nullable()
    .describe('The last "Send now" that the provider did not fail'),
  deliveries: z.array(deliverySchema).describe('Queued reminders, at most one per channel'),
  reminderDeferral: dailyLimitSchema
    .nullable()
    .describe('The daily limit for which a reminder is waiting'),
  sentChannels: z
    .array(channelSchema)
    .describe("Channels on which a reminder was sent to the debtor's current address"),
  failedChannels: z.array(channelSchema).describe('Channels whose latest send attempt failed'),

  viewToken: z.string(),
  disclosedAt: instantSchema
    .nullable()
    .describe('When it was first sent to or shared with the debtor'),
  recipientVersion: z
    .int()
    .describe('Incremented when the replies of a previous recipient are cleared'),
  lastViewedAt: instantSchema.nullable(),
  lastViewPushAt: instantSchema.nullable().describe('The last view that alerted the lender'),

  claimedAt: instantSchema.nullable().describe('Null unless the debt is claimed'),
  claimedAmountMinor: z.int().nullable(),
  claimTotalMinor: z
    .int()
    .nullable()
    .describe('The whole amount, if the claim covers several debts'),
  claimMessage: z.string().nullable(),
  claimAlertAt: instantSchema
    .nullable()
    .describe('When an unanswered claim alerts the lender again'),
  promisedDate: calendarDateSchema.nullable().describe("The debtor's latest promise"),
  firstPromisedDate: calendarDateSchema.nullable().describe('The promise that postpones reminders'),
  promiseAlertAt: instantSchema.nullable().describe('When a missed promise alerts the lender'),
  disputedAt: instantSchema.nullable().describe('Null once dismissed or the debt is closed'),
  disputeMessage: z.string().nullable(),
  disputeHoldUntil: instantSchema.nullable().describe('An open dispute holds reminders until then'),
  acknowledgedAt: instantSchema.nullable(),
  unsentAnswers: z.array(answerSchema).describe("The lender's answers that open the next email"),
  dailyActionCounts: dailyActionCountsSchema.nullable().describe("The debtor's replies and views"),

  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Debt = z.infer<typeof debtSchema>;
