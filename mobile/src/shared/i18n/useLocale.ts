import { useTranslation } from 'react-i18next';

import { getLocale } from './getLocale';
import { useServices } from '../services/useServices';

/** Returns the locale in which amounts and dates are displayed. */
export function useLocale(): string {
  const { language } = useTranslation().i18n;
  const { deviceRegion } = useServices();

  return getLocale(language, deviceRegion);
}
