import { useTranslation } from 'react-i18next';

import { getLocale } from './getLocale';
import { useServices } from '../services/useServices';

/** Returns the BCP 47 tag of the app's language and the device's region, such as `en-GB`. */
export function useLocale(): string {
  const { language } = useTranslation().i18n;
  const { deviceRegion } = useServices();

  return getLocale(language, deviceRegion);
}

/** Returns the device's own locale, which decides the decimal separator on its keypad. */
export function useInputLocale(): string {
  return useServices().deviceRegion.languageTag;
}
