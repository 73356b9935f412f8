import type { CalendarDate } from '@dueleaf/domain';

/** A calendar date is parsed as midnight UTC, so formatting it in UTC keeps the day. */
export function formatDate(
  date: CalendarDate,
  locale: string,
  dateStyle: 'medium' | 'long',
): string {
  return new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
}
