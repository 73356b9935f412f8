import type { Instant } from '@dueleaf/domain';

import type { Clock } from '../../../server/src/services';

export interface SettableClock extends Clock {
  setTime: (instant: Instant) => void;
}

/** Starts at the system time, and runs on from each time that is set. */
export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs).toISOString(),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
