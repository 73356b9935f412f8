import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendarDate';
import { amountMinorSchema } from '../money/currencies';

export const MAX_INSTALLMENT_COUNT = 360;

export const INSTALLMENT_CADENCES = ['weekly', 'biweekly', 'monthly'] as const;

export const installmentPlanSchema = z.object({
  amountMinor: amountMinorSchema,
  cadence: z.enum(INSTALLMENT_CADENCES),
  firstDueDate: calendarDateSchema,
});
export type InstallmentPlan = z.infer<typeof installmentPlanSchema>;
