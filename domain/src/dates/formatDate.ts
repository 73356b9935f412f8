import type { CalendarDate } from './calendarDate';

/** Constructing an `Intl.DateTimeFormat` costs far more than formatting with it. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** A calendar date is parsed as midnight UTC, so formatting it in UTC keeps the day. */
export function formatDate(
  date: CalendarDate,
  locale: string,
  dateStyle: 'medium' | 'long',
): string {
  const cacheKey = `${locale} ${dateStyle}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(date));
}
