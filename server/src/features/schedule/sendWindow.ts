import { addDays, type Instant, isHourInSendWindow, SEND_WINDOW_START_HOUR } from '@dueleaf/domain';

import { getInstantAtHour, getLocalDate, getLocalHour } from '../../time/timeZones';

export function isInSendWindow(instant: Instant, timeZone: string): boolean {
  return isHourInSendWindow(getLocalHour(instant, timeZone));
}

export function getNextDayWindowStart(instant: Instant, timeZone: string): Instant {
  const nextDate = addDays(getLocalDate(instant, timeZone), 1);
  return getInstantAtHour(nextDate, SEND_WINDOW_START_HOUR, timeZone);
}

/** Returns the first start of a send window after `instant`. */
export function getNextWindowStart(instant: Instant, timeZone: string): Instant {
  return getLocalHour(instant, timeZone) < SEND_WINDOW_START_HOUR
    ? getInstantAtHour(getLocalDate(instant, timeZone), SEND_WINDOW_START_HOUR, timeZone)
    : getNextDayWindowStart(instant, timeZone);
}

export function moveIntoSendWindow(instant: Instant, timeZone: string): Instant {
  return isInSendWindow(instant, timeZone) ? instant : getNextWindowStart(instant, timeZone);
}
