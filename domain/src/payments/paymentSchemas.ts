import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { expectedDebtorSchema } from '../debtors/debtorSchemas';
import { expectedDebtSchema, MAX_BATCH_ITEM_COUNT } from '../debts/debtRequestSchemas';
import { amountMinorSchema, currencySchema } from '../money/currencies';
import { retryStateSchema } from '../reminders/retryStateSchema';
import { allowBlank, idSchema, singleLineTextSchema } from '../text/textSchemas';

/** `offset`: the debtor paid for something of the lender's. `write_off`: the lender forgave it. */
export const PAYMENT_KINDS = ['money', 'offset', 'write_off'] as const;
export const paymentKindSchema = z.enum(PAYMENT_KINDS);
export type PaymentKind = z.infer<typeof paymentKindSchema>;

const claimedAtSchema = instantSchema
  .nullish()
  .describe("The debtor's claim that the payment answers");

const paymentFieldsSchema = z.object({
  id: idSchema.optional(),
  amountMinor: amountMinorSchema,
  paidDate: calendarDateSchema
    .optional()
    .describe("The default and the maximum is the lender's today"),
  note: allowBlank(singleLineTextSchema.max(200)).optional(),
  kind: paymentKindSchema.optional().describe('The default is money'),
  receivedAmountMinor: amountMinorSchema.nullish().describe('What arrived, in receivedCurrency'),
  receivedCurrency: currencySchema.nullish(),
  notifyDebtor: z.boolean().optional().describe('Sends a payment notice. The default is false.'),
});
export type PaymentFields = z.infer<typeof paymentFieldsSchema>;

export const createPaymentSchema = paymentFieldsSchema.extend({
  claimedAt: claimedAtSchema,
  expected: expectedDebtSchema,
});
export type CreatePaymentRequest = z.infer<typeof createPaymentSchema>;

const allocationSchema = z.object({
  debtId: idSchema,
  amountMinor: amountMinorSchema,
  claimedAt: claimedAtSchema,
  expected: expectedDebtSchema,
});

export const createLumpSumSchema = paymentFieldsSchema.extend({
  currency: currencySchema,
  allocations: z
    .array(allocationSchema)
    .min(1)
    .max(MAX_BATCH_ITEM_COUNT)
    .optional()
    .describe('The default is by due date, earliest first'),
  claimedAt: claimedAtSchema,
  expected: expectedDebtorSchema,
});
export type CreateLumpSumRequest = z.infer<typeof createLumpSumSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  debtId: idSchema,
  lumpSumId: idSchema
    .nullable()
    .describe('Shared by the payments over which one amount was allocated'),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  kind: paymentKindSchema,
  receivedAmountMinor: z.int().nullable(),
  receivedCurrency: currencySchema.nullable(),
  paidDate: calendarDateSchema,
  note: z.string().nullable(),
  claimedAt: instantSchema.nullable().describe('The claim that it answered'),
  planVersion: z.int().describe("The debt's planVersion when it was recorded"),
  noticeAt: instantSchema.nullable().describe('When its unsent payment notice is due'),
  noticeRetry: retryStateSchema.nullable().describe('Set after an unsuccessful attempt to send it'),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/** One amount from a debtor, with its shares. A single payment is a lump sum with one share. */
export const lumpSumSchema = paymentSchema
  .pick({
    id: true,
    amountMinor: true,
    currency: true,
    kind: true,
    receivedAmountMinor: true,
    receivedCurrency: true,
    paidDate: true,
    note: true,
    createdAt: true,
  })
  .extend({ payments: z.array(paymentSchema) });
export type LumpSum = z.infer<typeof lumpSumSchema>;
