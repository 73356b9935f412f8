import { addMilliseconds, type Instant } from '@dueleaf/domain';

import { systemClock } from '../../../server/src/adapters/systemClock';
import type { Clock } from '../../../server/src/services';

export interface SettableClock extends Clock {
  setTime: (instant: Instant) => void;
}

/** Returns the system time plus an offset, which `setTime` changes. */
export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs).toISOString(),
    waitUntil: (instant) => systemClock.waitUntil(addMilliseconds(instant, -offsetMs)),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
