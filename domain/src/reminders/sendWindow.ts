import { addDays, type Instant } from '../dates/calendarDate';
import { getInstantAtHour, getLocalDate, getLocalHour, type TimeZone } from '../dates/localTime';

export const SEND_WINDOW_START_HOUR = 9;
export const SEND_WINDOW_END_HOUR = 20;

export function isInSendWindow(instant: Instant, timeZone: TimeZone): boolean {
  const localHour = getLocalHour(instant, timeZone);
  return localHour >= SEND_WINDOW_START_HOUR && localHour < SEND_WINDOW_END_HOUR;
}

export function getNextDayWindowStart(instant: Instant, timeZone: TimeZone): Instant {
  const nextDate = addDays(getLocalDate(instant, timeZone), 1);
  return getInstantAtHour(nextDate, SEND_WINDOW_START_HOUR, timeZone);
}

/** Returns the first start of a send window after `instant`. */
export function getNextWindowStart(instant: Instant, timeZone: TimeZone): Instant {
  return getLocalHour(instant, timeZone) < SEND_WINDOW_START_HOUR
    ? getInstantAtHour(getLocalDate(instant, timeZone), SEND_WINDOW_START_HOUR, timeZone)
    : getNextDayWindowStart(instant, timeZone);
}

export function moveIntoSendWindow(instant: Instant, timeZone: TimeZone): Instant {
  return isInSendWindow(instant, timeZone) ? instant : getNextWindowStart(instant, timeZone);
}
