import { type CalendarDate, getDateAtOffset, type Instant } from '@dueleaf/domain';
import moment from 'moment';

import { useClockValue } from './useClockValue';
import { selectUser } from '../offline/account/accountSelectors';
import { useServices } from '../services/useServices';
import { useAppSelector } from '../store/storeHooks';

interface LocalTime {
  today: CalendarDate;
  getLocalDate: (instant: Instant) => CalendarDate;
  /** Returns ISO 8601 without an offset. */
  getLocalDateTime: (instant: Instant) => string;
}

/** Converts instants to the lender's time zone. */
export function useLocalTime(): LocalTime {
  const { clock, deviceRegion } = useServices();
  const timeZone = useAppSelector((state) => selectUser(state).timeZone);
  const currentOffset = useAppSelector((state) => selectUser(state).utcOffsetMinutes);
  const today = useClockValue((now) => getDateAtOffset(now, currentOffset));

  /**
   * The server reports only `currentOffset`. If the device is in the lender's `timeZone`, it
   * supplies the exact offset at `instant`.
   */
  function getOffsetMinutes(instant: Instant): number {
    const isDeviceZone =
      timeZone === deviceRegion.timeZone && moment(clock.getNow()).utcOffset() === currentOffset;
    return isDeviceZone ? moment(instant).utcOffset() : currentOffset;
  }

  return {
    today,
    getLocalDate: (instant) => getDateAtOffset(instant, getOffsetMinutes(instant)),
    getLocalDateTime: (instant) =>
      moment.utc(instant).add(getOffsetMinutes(instant), 'minutes').format('YYYY-MM-DDTHH:mm'),
  };
}
