import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onReturn` whenever `value`, a route parameter that holds another screen's result, changes
 * to a defined value.
 */
export function useReturnedParam<Value>(
  value: Value | undefined,
  onReturn: (value: Value) => void,
): void {
  const handleReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (value !== undefined) {
      handleReturn(value);
    }
  }, [value]);
}
