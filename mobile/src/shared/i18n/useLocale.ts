import { useTranslation } from 'react-i18next';

import { useServices } from '../services/useServices';

/** Returns the BCP 47 tag of the app's language and the device's region, such as `en-GB`. */
export function useLocale(): string {
  const { language } = useTranslation().i18n;
  const { regionCode } = useServices().deviceRegion;

  return regionCode ? `${language}-${regionCode}` : language;
}

/** Returns the device's own locale, which decides the decimal separator on its keypad. */
export function useInputLocale(): string {
  return useServices().deviceRegion.languageTag;
}
