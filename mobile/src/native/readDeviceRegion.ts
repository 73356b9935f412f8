import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceRegion } from '../shared/services/AppServices';

export function readDeviceRegion(): DeviceRegion {
  const [{ regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return { regionCode, currencyCode, timeZone };
}
