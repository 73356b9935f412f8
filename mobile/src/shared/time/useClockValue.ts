import type { Instant } from '@dueleaf/domain';
import { useSyncExternalStore } from 'react';

import { useServices } from '../services/useServices';

/**
 * Returns a primitive derived from the current time, and renders again when it changes. The value
 * is checked at each synchronization, which covers the return to the foreground and every poll.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: Instant) => Value,
): Value {
  const { clock, syncEngine } = useServices();

  return useSyncExternalStore(syncEngine.subscribe, () =>
    deriveValue(clock.getNow().toISOString()),
  );
}
