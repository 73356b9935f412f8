import { useEffect, useEffectEvent } from 'react';

/** Calls `onReturn` for each new value of a route parameter through which a screen returns a result. */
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
