import { type CalendarDate, getLocalDate, type Instant } from '@dueleaf/domain';
import moment from 'moment';

import { useClockValue } from './useClockValue';
import { selectTimeZone } from '../offline/account/accountSelectors';
import { useServices } from '../services/useServices';
import { useAppSelector } from '../store/storeHooks';

interface LocalTime {
  today: CalendarDate;
  /** Reads the clock, for event handlers: `today` is the date of the last render. */
  getToday: () => CalendarDate;
  getLocalDate: (instant: Instant) => CalendarDate;
  /** Returns ISO 8601 without an offset. */
  getLocalDateTime: (instant: Instant) => string;
}

/** Converts instants to the lender's time zone. */
export function useLocalTime(): LocalTime {
  const { clock } = useServices();
  const timeZone = useAppSelector(selectTimeZone);

  return {
    today: useClockValue((now) => getLocalDate(now, timeZone)),
    getToday: () => getLocalDate(clock.getNow().toISOString(), timeZone),
    getLocalDate: (instant) => getLocalDate(instant, timeZone),
    getLocalDateTime: (instant) =>
      moment
        .utc(instant)
        .add(timeZone.getUtcOffsetMinutes(instant), 'minutes')
        .format('YYYY-MM-DDTHH:mm'),
  };
}
