import { getLanguageOfLocale } from '@dueleaf/domain';
import type { TFunction } from 'i18next';

import { readDeviceRegion } from './readDeviceRegion';
import { createI18n } from '../shared/i18n/createI18n';

/** Translates text that appears in the system's own screens, into the system's language. */
export function createDeviceTranslator(): TFunction {
  return createI18n(getLanguageOfLocale(readDeviceRegion().languageTag)).t;
}
