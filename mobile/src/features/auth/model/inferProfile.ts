import { isCurrency, type Profile } from '@dueleaf/domain';

import type { DeviceRegion } from '../../../shared/services/AppServices';

/** Excludes `GMT+03:00` and `Etc/Unknown`, which devices report but are not IANA names. */
const IANA_ZONE_PATTERN = /^[A-Za-z]+\/(?!Unknown)/;

/**
 * Derives a new account's regional settings from the device. The server applies a default for each
 * undefined field.
 */
export function inferProfile(
  { currencyCode, timeZone }: DeviceRegion,
  locale: string,
): Partial<Omit<Profile, 'displayName'>> {
  return {
    locale,
    homeCurrency: isCurrency(currencyCode) ? currencyCode : undefined,
    timeZone: timeZone && IANA_ZONE_PATTERN.test(timeZone) ? timeZone : undefined,
  };
}
