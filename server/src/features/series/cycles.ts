import { type CalendarDate, addDays, type DebtFields, getCycleDate } from '@dueleaf/domain';

import type { SeriesRow } from './seriesRepository';
import { getStartOfDay } from '../../time/timeZones';

type CycleRule = Pick<SeriesRow, 'anchorDate' | 'cadence'>;
type CycleSchedule = Pick<SeriesRow, 'active' | 'nextCycleIndex' | 'nextCycleDate' | 'nextCycleAt'>;

/** Returns the values of an active series whose next cycle is `cycleIndex`. */
export function getCycleSchedule(
  { anchorDate, cadence }: CycleRule,
  cycleIndex: number,
  timeZone: string,
): CycleSchedule {
  const nextCycleDate = getCycleDate(anchorDate, cadence, cycleIndex);
  return {
    active: true,
    nextCycleIndex: cycleIndex,
    nextCycleDate,
    nextCycleAt: getStartOfDay(nextCycleDate, timeZone),
  };
}

/** Returns the index of the first cycle from `minIndex` that starts on or after `minDate`. */
export function findCycleIndex(
  { anchorDate, cadence }: CycleRule,
  minIndex: number,
  minDate: CalendarDate,
): number {
  let cycleIndex = minIndex;
  while (getCycleDate(anchorDate, cadence, cycleIndex) < minDate) {
    cycleIndex += 1;
  }
  return cycleIndex;
}

export function getNextCycleFields(series: SeriesRow): DebtFields {
  const startDate = getCycleDate(series.anchorDate, series.cadence, series.nextCycleIndex);
  return {
    ...series.template,
    debtorId: series.debtorId,
    loanDate: null,
    startDate,
    // The offset of an older loan that was entered as overdue is negative.
    dueDate: addDays(startDate, Math.max(series.dueOffsetDays, 0)),
    recurrence: series.cadence,
    notes: null,
  };
}
