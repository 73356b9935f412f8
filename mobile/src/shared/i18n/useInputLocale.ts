import { useMemo } from 'react';

import { getInputLocale } from './getInputLocale';
import { useServices } from '../services/useServices';

/** Returns the locale in which typed amounts are parsed and formatted. */
export function useInputLocale(): string {
  const { deviceRegion } = useServices();

  return useMemo(() => getInputLocale(deviceRegion), [deviceRegion]);
}
