import { z } from 'zod';

import { addDays, addMonths, type CalendarDate } from '../dates/calendarDate';

export const RECURRENCES = ['none', 'monthly', 'biweekly'] as const;
export const recurrenceSchema = z.enum(RECURRENCES);
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const cadenceSchema = recurrenceSchema.exclude(['none']);
export type Cadence = z.infer<typeof cadenceSchema>;

const DAYS_PER_CYCLE = { weekly: 7, biweekly: 14 };

/** Cycle 0 starts on `anchorDate`. Counting from the anchor prevents month-end drift. */
export function getCycleDate(
  anchorDate: CalendarDate,
  cadence: Cadence | 'weekly',
  cycleIndex: number,
): CalendarDate {
  return cadence === 'monthly'
    ? addMonths(anchorDate, cycleIndex)
    : addDays(anchorDate, DAYS_PER_CYCLE[cadence] * cycleIndex);
}
