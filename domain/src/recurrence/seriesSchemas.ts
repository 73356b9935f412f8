import { z } from 'zod';

import { cadenceSchema } from './cycleDates';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { debtFieldsSchema } from '../debts/debtSchemas';
import { idSchema } from '../text/textSchemas';

const seriesTemplateSchema = debtFieldsSchema.pick({
  title: true,
  amountMinor: true,
  currency: true,
  channels: true,
  reminderIntervalDays: true,
  remindersPaused: true,
});
export type SeriesTemplate = z.infer<typeof seriesTemplateSchema>;

export const updateSeriesSchema = seriesTemplateSchema.extend({ active: z.boolean() }).partial();
export type UpdateSeriesRequest = z.infer<typeof updateSeriesSchema>;

export const seriesSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  debtorId: idSchema,
  template: seriesTemplateSchema,
  cadence: cadenceSchema,
  anchorDate: calendarDateSchema,
  dueOffsetDays: z.int().describe("The days from a cycle's startDate to its dueDate"),
  active: z.boolean(),
  nextCycleIndex: z.int().describe('Cycle 0 starts on anchorDate'),
  nextCycleDate: calendarDateSchema.nullable().describe('Null unless the series is active'),
  createdAt: instantSchema,
});
export type Series = z.infer<typeof seriesSchema>;
