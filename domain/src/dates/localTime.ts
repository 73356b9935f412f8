import type { CalendarDate, Instant } from './calendarDate';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from './instants';
import type { User } from '../accounts/userSchemas';

export interface TimeZone {
  /** Positive east of UTC. */
  getUtcOffsetMinutes: (instant: Instant) => number;
}

/** A wall-clock time, in the format of an `Instant`. Its "Z" suffix has no meaning. */
type LocalTime = string;

function convertToLocalTime(instant: Instant, timeZone: TimeZone): LocalTime {
  return addMilliseconds(instant, timeZone.getUtcOffsetMinutes(instant) * MINUTE_MS);
}

/**
 * A `localTime` that a daylight saving shift repeats resolves to its first occurrence. One that a
 * shift skips resolves to a time after the shift.
 */
function convertToInstant(localTime: LocalTime, timeZone: TimeZone): Instant {
  function subtractOffsetAt(instant: Instant): Instant {
    return addMilliseconds(localTime, -timeZone.getUtcOffsetMinutes(instant) * MINUTE_MS);
  }

  const withEarlierOffset = subtractOffsetAt(addMilliseconds(localTime, -DAY_MS));
  const withLaterOffset = subtractOffsetAt(addMilliseconds(localTime, DAY_MS));
  const exactInstant = [withEarlierOffset, withLaterOffset].find(
    (instant) => convertToLocalTime(instant, timeZone) === localTime,
  );
  return exactInstant ?? withEarlierOffset;
}

export function getLocalDate(instant: Instant, timeZone: TimeZone): CalendarDate {
  return convertToLocalTime(instant, timeZone).slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalHour(instant: Instant, timeZone: TimeZone): number {
  return new Date(convertToLocalTime(instant, timeZone)).getUTCHours();
}

export function getInstantAtHour(date: CalendarDate, hour: number, timeZone: TimeZone): Instant {
  return convertToInstant(addMilliseconds(`${date}T00:00:00.000Z`, hour * HOUR_MS), timeZone);
}

export function getStartOfDay(date: CalendarDate, timeZone: TimeZone): Instant {
  return getInstantAtHour(date, 0, timeZone);
}

/** Keeps the local time of day across a daylight saving shift. */
export function addLocalDays(instant: Instant, dayCount: number, timeZone: TimeZone): Instant {
  const localTime = convertToLocalTime(instant, timeZone);
  return convertToInstant(addMilliseconds(localTime, dayCount * DAY_MS), timeZone);
}

/** Builds the lender's time zone from the offsets that the server reports. */
export function createUserTimeZone(
  user: Pick<User, 'utcOffsetMinutes' | 'utcOffsetPeriods'>,
): TimeZone {
  return {
    getUtcOffsetMinutes: (instant) =>
      (user.utcOffsetPeriods?.find(({ endsAt }) => instant < endsAt) ?? user).utcOffsetMinutes,
  };
}
