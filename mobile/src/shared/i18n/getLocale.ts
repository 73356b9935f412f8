import type { DeviceRegion } from '../services/AppServices';

/** Returns the BCP 47 tag of the app's language and the device's region, such as `en-GB`. */
export function getLocale(language: string, { regionCode }: DeviceRegion): string {
  return regionCode ? `${language}-${regionCode}` : language;
}
