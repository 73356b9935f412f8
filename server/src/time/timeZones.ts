import {
  CALENDAR_DATE_FORMAT,
  type CalendarDate,
  type Instant,
  type TimeZoneList,
} from '@dueleaf/domain';
import moment from 'moment-timezone';

// The zone data of Node, PostgreSQL and moment-timezone differ, so only this module reads any.

const TIME_ZONE_NAMES = new Set(moment.tz.names());

/** Also accepts the aliases that devices report, such as Asia/Calcutta. */
export function isTimeZone(name: string): boolean {
  return TIME_ZONE_NAMES.has(name);
}

export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  return moment.tz(Date.parse(instant), timeZone).utcOffset();
}

/** Lists UTC and the zones of every country, which excludes deprecated aliases. */
export function listTimeZones(now: Instant): TimeZoneList['timeZones'] {
  const countryZones = moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country));
  const names = [...new Set([...countryZones, 'UTC'])].sort();
  return names.map((name) => ({ name, utcOffsetMinutes: getUtcOffsetMinutes(now, name) }));
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return moment.tz(Date.parse(instant), timeZone).format(CALENDAR_DATE_FORMAT);
}

export function getLocalHour(instant: Instant, timeZone: string): number {
  return moment.tz(Date.parse(instant), timeZone).hour();
}

/** An `hour` that a daylight saving shift skips resolves to the hour after it. */
export function getInstantAtHour(date: CalendarDate, hour: number, timeZone: string): Instant {
  return moment.tz(`${date}T${String(hour).padStart(2, '0')}:00`, timeZone).toISOString();
}

export function getStartOfDay(date: CalendarDate, timeZone: string): Instant {
  return getInstantAtHour(date, 0, timeZone);
}

/** Keeps the local time of day across a daylight saving shift. */
export function addLocalDays(instant: Instant, dayCount: number, timeZone: string): Instant {
  return moment.tz(Date.parse(instant), timeZone).add(dayCount, 'days').toISOString();
}
