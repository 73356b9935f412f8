import { z } from 'zod';

import { cadenceSchema } from './cycleDates';
import { calendarDateSchema, instantSchema } from '../dates/calendarDate';
import { debtFieldsSchema } from '../debts/debtSchemas';
import { createExpectedSchema } from '../rules/expectedValues';
import { pickFields } from '../rules/recordFields';
import { idSchema } from '../text/textSchemas';

const seriesTemplateSchema = debtFieldsSchema.pick({
  title: true,
  amountMinor: true,
  currency: true,
  channels: true,
  reminderIntervalDays: true,
  remindersPaused: true,
  reminderTone: true,
  reminderMessage: true,
});
export type SeriesTemplate = z.infer<typeof seriesTemplateSchema>;

export function getSeriesTemplate(fields: SeriesTemplate): SeriesTemplate {
  return pickFields(fields, seriesTemplateSchema.keyof().options);
}

export const MAX_DUE_OFFSET_DAYS = 3650;

const seriesFieldsSchema = seriesTemplateSchema.extend({
  active: z.boolean(),
  debtorId: idSchema,
  cadence: cadenceSchema,
  dueOffsetDays: z.int().min(0).max(MAX_DUE_OFFSET_DAYS),
});

export const updateSeriesSchema = seriesFieldsSchema
  .partial()
  .extend({ expected: createExpectedSchema(seriesFieldsSchema) });
export type UpdateSeriesRequest = z.infer<typeof updateSeriesSchema>;

export const seriesSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  debtorId: idSchema,
  template: seriesTemplateSchema,
  cadence: cadenceSchema,
  anchorDate: calendarDateSchema,
  latestCycleDate: calendarDateSchema.describe(
    'The start date of the latest cycle that was created',
  ),
  dueOffsetDays: z.int().describe("The days from a cycle's startDate to its dueDate"),
  active: z.boolean(),
  isPausedByDowngrade: z.boolean().describe('A change to the free plan turned it off'),
  nextCycleIndex: z.int().describe('Cycle 0 starts on anchorDate'),
  nextCycleDate: calendarDateSchema.nullable().describe('Null unless the series is active'),
  createdAt: instantSchema,
});
export type Series = z.infer<typeof seriesSchema>;
