// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { isolateText, type Language } from '@dueleaf/domain';
import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language = 'en'): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    initAsync: false,
    // Values need no HTML escaping in Text components, only bidirectional isolation.
    interpolation: { escape: isolateText },
  });
  return instance;
}
