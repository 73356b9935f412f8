import { getLanguageOfLocale, type Language } from '@dueleaf/domain';

import type { Preferences } from '../preferences/preferencesSlice';
import type { DeviceRegion } from '../services/AppServices';

/** Returns the chosen language, or else the device's if it is supported, or else English. */
export function getLanguage(preferences: Preferences, { languageTag }: DeviceRegion): Language {
  return preferences.language ?? getLanguageOfLocale(languageTag);
}
