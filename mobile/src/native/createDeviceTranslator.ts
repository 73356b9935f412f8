import { getLanguageOfLocale } from '@dueleaf/domain';
import type { TFunction } from 'i18next';

import { readDeviceRegion } from './readDeviceRegion';
import { createI18n } from '../shared/i18n/createI18n';

/** Returns a translator for the device language, for text that the operating system displays. */
export function createDeviceTranslator(): TFunction {
  return createI18n(getLanguageOfLocale(readDeviceRegion().languageTag)).t;
}
