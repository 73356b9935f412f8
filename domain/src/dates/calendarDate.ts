import moment from 'moment';
import { z } from 'zod';

/** A date without time or time zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

/** A point in time, as ISO 8601 in UTC with milliseconds. String order equals time order. */
export type Instant = string;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d/;
const SUPPORTED_YEAR_MESSAGE = 'year must be from 1900 to 2199';

export const calendarDateSchema = z.iso
  .date({ abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE)
  .overwrite((text) => new Date(text).toISOString());

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Keeps the day of the month, clamped to the last day of a shorter month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(date).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}
