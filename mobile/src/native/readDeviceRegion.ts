import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceRegion } from '../shared/services/AppServices';

/** Matches BCP 47 extensions, such as `-u-mu-celsius` in `de-DE-u-mu-celsius`. */
const EXTENSIONS_PATTERN = /-\w-.*/;

export function readDeviceRegion(): DeviceRegion {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    languageTag: languageTag.replace(EXTENSIONS_PATTERN, ''),
    regionCode,
    currencyCode,
    decimalSeparator:
      decimalSeparator === '.' || decimalSeparator === ',' ? decimalSeparator : null,
    timeZone,
  };
}
