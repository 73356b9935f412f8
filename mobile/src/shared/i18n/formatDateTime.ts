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
  // Hermes rejects some timeZone options, so both parsing and formatting use the device's zone.
  const date = moment(localDateTime).toDate();
  // `cacheKey` includes the UTC offset, because a formatter keeps its initial time zone when the
  // device's zone changes.
  const cacheKey = `${locale} ${style} ${date.getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, DATE_TIME_STYLES[style]);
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
