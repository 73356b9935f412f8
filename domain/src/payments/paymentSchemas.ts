import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { amountMinorSchema, currencySchema } from '../money/currencies';
import { allowBlank, idSchema, singleLineTextSchema } from '../text/textSchemas';

export const createPaymentSchema = z.object({
  id: idSchema.optional(),
  amountMinor: amountMinorSchema,
  paidDate: calendarDateSchema
    .optional()
    .describe("The default and the maximum is the lender's today"),
  note: allowBlank(singleLineTextSchema.max(200)).optional(),
});
export type CreatePaymentRequest = z.infer<typeof createPaymentSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  debtId: idSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  paidDate: calendarDateSchema,
  note: z.string().nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
