import type { CalendarDate } from '@dueleaf/domain';
import moment from 'moment';

const DATE_TIME_STYLES = {
  month: { month: 'short' },
  day: { month: 'short', day: 'numeric' },
  dayWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/**
 * Formats `localDateTime`, an ISO 8601 date or date-time without an offset, with no time zone
 * conversion.
 */
export function formatDateTime(
  localDateTime: string,
  style: keyof typeof DATE_TIME_STYLES,
  locale: string,
): string {
  // Parsing and formatting both use UTC. After the device's zone changes, Hermes's `Date` keeps the
  // previous zone while `Intl` uses the new one.
  const date = moment.utc(localDateTime).toDate();

  const cacheKey = `${locale} ${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, { ...DATE_TIME_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(date);
}

/** Formats `date` as "Jun 1", with the year unless it is the year of `today`. */
export function formatCalendarDate(
  date: CalendarDate,
  today: CalendarDate,
  locale: string,
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDateTime(date, isCurrentYear ? 'day' : 'dayWithYear', locale);
}
