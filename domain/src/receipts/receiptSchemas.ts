import { z } from 'zod';

import { createDebtBatchSchema, createDebtSchema } from '../debts/debtRequestSchemas';
import { debtSchema } from '../debts/debtSchemas';
import { currencySchema } from '../money/currencies';
import { idSchema, singleLineTextSchema } from '../text/textSchemas';

export const MAX_RECEIPT_ITEM_COUNT = 200;
export const MAX_RECEIPT_LABEL_LENGTH = 100;
export const MAX_SPLIT_DEBT_COUNT = 50;

const receiptItemSchema = z.object({
  label: singleLineTextSchema.max(MAX_RECEIPT_LABEL_LENGTH),
  amountMinor: z.int().describe('Negative for a discount'),
  debtorIds: z.array(idSchema).max(MAX_SPLIT_DEBT_COUNT),
});
export type ReceiptItem = z.infer<typeof receiptItemSchema>;

/** What recognition proposes and the lender then edits. */
const receiptContentSchema = z.object({
  currency: currencySchema,
  totalMinor: z.int().nullable(),
  items: z.array(receiptItemSchema).max(MAX_RECEIPT_ITEM_COUNT),
});
export type ReceiptContent = z.infer<typeof receiptContentSchema>;

export const receiptSchema = receiptContentSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  imageKey: z.string(),
  chargesMinor: z.int().describe('The recognized tax, service and tip that are added to the items'),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const splitReceiptSchema = receiptContentSchema.extend({
  debts: z.array(createDebtSchema).min(1).max(MAX_SPLIT_DEBT_COUNT),
  debtors: createDebtBatchSchema.shape.debtors,
  groupTitle: createDebtBatchSchema.shape.groupTitle,
});
export type SplitReceiptRequest = z.infer<typeof splitReceiptSchema>;

export const receiptWithDebtsSchema = receiptSchema.extend({ debts: z.array(debtSchema) });
export type ReceiptWithDebts = z.infer<typeof receiptWithDebtsSchema>;
