import { getDecimalSeparator } from '@dueleaf/domain';

import type { DeviceRegion } from '../services/AppServices';

const LOCALES_BY_SEPARATOR = { '.': 'en', ',': 'de' };

/**
 * Returns a locale with the decimal separator of the device's keypad. That is `languageTag`, unless
 * the device's region or number format setting overrides its separator.
 */
export function getInputLocale({ languageTag, decimalSeparator }: DeviceRegion): string {
  if (!decimalSeparator || decimalSeparator === getDecimalSeparator(languageTag)) {
    return languageTag;
  }
  return LOCALES_BY_SEPARATOR[decimalSeparator];
}
